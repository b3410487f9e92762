import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Button } from './Button';
import { Icon } from './Icon';
import { useStyles } from './Notice.styles';
import { Text } from './Text';

interface NoticeProps {
  message: string;
  actionLabel: string;
  onAction: () => void;
}

/** An error that stays on screen until it is resolved. */
export function Notice({ message, actionLabel, onAction }: NoticeProps) {
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <View role="alert" style={styles.notice}>
      <Icon icon={TriangleAlert} color="danger" />
      <Text variant="caption" color="danger" style={styles.message}>
        {message}
      </Text>
      <Button variant="plain" color="danger" label={actionLabel} onPress={onAction} />
    </View>
  );
}
