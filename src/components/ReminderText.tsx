import { useMemo } from 'react';
import { Text as NativeText } from 'react-native';
import { splitLinks } from '../domain/links';
import { getTextDirection } from '../domain/textDirection';
import { usePlatform } from '../hooks/usePlatform';
import type { ColorName } from '../theme/colors';
import { useStyles } from './ReminderText.styles';
import { Text } from './Text';

/** The Editor shows the rest. */
const MAX_LINE_COUNT = 6;

interface ReminderTextProps {
  text: string;
  color: ColorName;
  isStruckThrough?: boolean;
  areLinksDisabled?: boolean;
  /** Called for a press outside the links. */
  onPress?: () => void;
}

/** A reminder's text with tappable links, in the writing direction of its own first letter. */
export function ReminderText(props: ReminderTextProps) {
  const { text, color, isStruckThrough = false, areLinksDisabled = false, onPress } = props;
  const styles = useStyles();
  const { links, logger } = usePlatform();
  const segments = useMemo(() => splitLinks(text), [text]);
  const writingDirection = getTextDirection(text);

  const openUrl = (url: string) => {
    if (areLinksDisabled) return;
    links.openUrl(url).catch((error: unknown) => logger.warn('Opening a link failed.', error));
  };

  return (
    <Text
      variant="row"
      color={color}
      numberOfLines={MAX_LINE_COUNT}
      onPress={onPress}
      // With `onPress`, React Native would announce the whole text as a link.
      accessibilityRole="text"
      // The control that shares `onPress` already says the text, so only links need this stop.
      accessible={!onPress || segments.some(({ url }) => url !== null)}
      suppressHighlighting
      style={[
        styles.text,
        writingDirection && { writingDirection },
        isStruckThrough && styles.struckThrough,
      ]}
    >
      {segments.map(({ text: segmentText, url }, index) =>
        url === null ? (
          segmentText
        ) : (
          <NativeText key={index} role="link" onPress={() => openUrl(url)} style={styles.link}>
            {segmentText}
          </NativeText>
        ),
      )}
    </Text>
  );
}
