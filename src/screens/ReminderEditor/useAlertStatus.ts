import { useTranslation } from 'react-i18next';
import { toWallClock } from '../../domain/timeZone';
import { useAppSelector } from '../../hooks/useAppStore';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { selectDraftAlertTimeMs } from '../../redux/selectors/editorSelectors';

interface AlertStatus {
  kind: 'scheduled' | 'passed' | 'off';
  message: string;
}

/** Says when the draft will alert, or why it will not. */
export function useAlertStatus(): AlertStatus {
  const { t } = useTranslation();
  const formatter = useDateFormatter();
  const clock = useAppSelector((state) => state.system.clock);
  const alertTimeMs = useAppSelector(selectDraftAlertTimeMs);
  // Until the explanation is answered, saving the draft still leads to the permission prompt.
  const areNotificationsOff = useAppSelector(
    ({ notifications: { permission }, settings }) =>
      permission === 'denied' ||
      (permission === 'undetermined' && settings.hasSeenPermissionExplanation),
  );

  if (areNotificationsOff) return { kind: 'off', message: t('editor.alertsOff') };
  if (alertTimeMs === null) return { kind: 'passed', message: t('editor.alertPassed') };

  const { date, time } = toWallClock(alertTimeMs, clock.timeZone);
  const message =
    date === clock.date
      ? t('editor.alertAt', { time: formatter.formatTime(time) })
      : formatter.formatDateAndTime(date, time, 'shortDate');
  return { kind: 'scheduled', message };
}
