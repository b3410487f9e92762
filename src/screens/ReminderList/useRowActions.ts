import type { LucideIcon } from 'lucide-react-native';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import type { Reminder } from '../../domain/reminder';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectToday } from '../../redux/selectors/listSelectors';
import { deleteReminder, moveReminderToTomorrow } from '../../redux/thunks/reminderThunks';

/** An action that a row offers by swipe, on hover and to screen readers. */
export interface RowAction {
  name: 'tomorrow' | 'delete';
  label: string;
  /** The shorter text on the swipe tile. */
  tileText: string;
  icon: LucideIcon;
  color: 'accentStrong' | 'danger';
  onPress: () => void;
}

export function useRowActions({ id, done, dueDate }: Reminder): RowAction[] {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);

  const deleteAction: RowAction = {
    name: 'delete',
    label: t('common.delete'),
    tileText: t('common.delete'),
    icon: Trash,
    color: 'danger',
    onPress: () => void dispatch(deleteReminder(id)),
  };
  if (done || (dueDate !== null && dueDate > today)) return [deleteAction];

  const tomorrowAction: RowAction = {
    name: 'tomorrow',
    label: t('row.moveToTomorrow'),
    tileText: t('common.tomorrow'),
    icon: Sunrise,
    color: 'accentStrong',
    onPress: () => void dispatch(moveReminderToTomorrow(id)),
  };
  return [tomorrowAction, deleteAction];
}
