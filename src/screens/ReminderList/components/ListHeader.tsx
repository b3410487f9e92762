import { useNavigation } from '@react-navigation/native';
import Settings2 from 'lucide-react-native/icons/settings-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { Title } from '../../../components/Title';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { useIsNarrowLayout } from '../../../hooks/useIsNarrowLayout';
import { useKeyCommands } from '../../../hooks/useKeyCommands';
import {
  selectDoneTodayCount,
  selectDueCount,
  selectToday,
} from '../../../redux/selectors/listSelectors';
import { MAX_FIXED_FONT_SCALE } from '../../../theme/typography';
import { useStyles } from './ListHeader.styles';
import { ProgressRing } from './ProgressRing';

export function ListHeader() {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout();
  const formatter = useDateFormatter();
  const today = useAppSelector(selectToday);
  const dueCount = useAppSelector(selectDueCount);
  const doneCount = useAppSelector(selectDoneTodayCount);
  const totalCount = dueCount + doneCount;

  const openSettings = () => navigation.navigate('Settings');
  useKeyCommands((command) => {
    if (command === 'openSettings') openSettings();
    return command === 'openSettings';
  });

  const date = isNarrow
    ? formatter.formatDate(today, 'compactDate')
    : formatter.formatDayAndMonth(today);
  const status = dueCount > 0 ? t('list.toDo', { count: dueCount }) : t('list.allDone');
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <View style={styles.content}>
        <View style={styles.labels}>
          <Title color="onTint">{formatter.formatWeekday(today)}</Title>
          <Text variant="body" color="onTint" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
            {totalCount > 0 ? `${date} · ${status}` : date}
          </Text>
        </View>
        {totalCount > 0 && <ProgressRing doneCount={doneCount} totalCount={totalCount} />}
        <IconButton icon={Settings2} label={t('settings.title')} onPress={openSettings} isRaised />
      </View>
    </View>
  );
}
