import { useRecyclingState } from '@shopify/flash-list';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { ReminderText } from '../../../components/ReminderText';
import { Touchable } from '../../../components/Touchable';
import { isOverdue as isReminderOverdue } from '../../../domain/grouping';
import type { Reminder } from '../../../domain/reminder';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { usePlatform } from '../../../hooks/usePlatform';
import { selectHighlightedId } from '../../../redux/selectors/listSelectors';
import { openReminder } from '../../../redux/thunks/editorThunks';
import { setReminderDone } from '../../../redux/thunks/reminderThunks';
import { useRowActions } from '../useRowActions';
import { Checkbox } from './Checkbox';
import { DueBadge } from './DueBadge';
import { useStyles } from './ReminderRow.styles';
import { RowDetails } from './RowDetails';
import { SwipeableRow } from './SwipeableRow';

export const ReminderRow = memo(function ReminderRow({ reminder }: { reminder: Reminder }) {
  const { id, text, done } = reminder;
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { haptics, density } = usePlatform();
  const isOverdue = useAppSelector((state) => isReminderOverdue(reminder, state.system.clock));
  const isHighlighted = useAppSelector((state) => selectHighlightedId(state) === id);
  // A swiped row ignores presses: with a mouse, the end of the drag is also a click.
  const isSwiped = useAppSelector((state) => state.list.swipedId === id);
  const [isHovered, setIsHovered] = useRecyclingState(false, [id]);
  // A row that moves out of the rendered range unmounts without receiving its new `done`.
  const [isChecked, setIsChecked] = useRecyclingState(done, [reminder]);
  const actions = useRowActions(reminder);

  const openEditor = () => {
    if (!isSwiped) dispatch(openReminder(id));
  };
  const toggleDone = () => {
    if (isSwiped) return;
    haptics.playTick();
    setIsChecked(!isChecked, true);
    void dispatch(setReminderDone(id, !isChecked));
  };
  const openColor = isOverdue ? 'danger' : 'text';

  return (
    <SwipeableRow reminderId={id} isSwiped={isSwiped} actions={actions}>
      <View
        onPointerEnter={() => setIsHovered(density === 'compact', true)}
        onPointerLeave={() => setIsHovered(false, true)}
        style={styles.row}
      >
        {/* The card is a sibling of the checkbox and the links, because controls cannot nest. */}
        <Touchable
          role="button"
          label={t('row.edit', { text })}
          onPress={openEditor}
          accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
          onAccessibilityAction={({ nativeEvent }) =>
            actions.find(({ name }) => name === nativeEvent.actionName)?.onPress()
          }
          style={[
            styles.card,
            isHovered && styles.hoveredCard,
            isHighlighted && styles.highlightedCard,
          ]}
          pressedStyle={styles.pressedCard}
        />
        <Checkbox label={text} isChecked={isChecked} isOverdue={isOverdue} onPress={toggleDone} />
        <View style={styles.content}>
          <View style={styles.labels}>
            <ReminderText
              text={text}
              color={done ? 'textMuted' : openColor}
              isStruckThrough={done}
              areLinksDisabled={isSwiped}
              onPress={openEditor}
            />
            {!done && <RowDetails reminder={reminder} />}
          </View>
          <DueBadge reminder={reminder} isOverdue={isOverdue} isHidden={isHovered} />
        </View>
        {isHovered && (
          <View style={styles.hoverActions}>
            {actions.map(({ name, icon, label, color, onPress }) => (
              <IconButton key={name} icon={icon} label={label} color={color} onPress={onPress} />
            ))}
          </View>
        )}
      </View>
    </SwipeableRow>
  );
});
