import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useAppSelector } from '../../../hooks/useAppStore';
import { selectIsDeviceOnly } from '../../../redux/selectors/statusSelectors';
import { MAX_FIXED_FONT_SCALE } from '../../../theme/typography';
import { useStyles } from './DeviceOnlyBanner.styles';

export function DeviceOnlyBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isDeviceOnly = useAppSelector(selectIsDeviceOnly);
  if (!isDeviceOnly) return null;
  return (
    <View style={styles.banner}>
      <Icon icon={CloudOff} color="textMuted" size="iconSmall" />
      <Text
        variant="caption"
        color="textMuted"
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        style={styles.text}
      >
        {t('list.deviceOnly')}
      </Text>
    </View>
  );
}
