import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../hooks/usePlatform';
import { useSetting } from '../../hooks/useSetting';
import type { DateTimePickerProps } from '../../platform/DateTimePicker';
import { usePickerValue } from './usePickerValue';

/** Shows the system's dialog while it is mounted. Its calendar is in the system's language. */
export function AndroidDateTimePicker(props: DateTimePickerProps) {
  const { mode, onClose } = props;
  const { t } = useTranslation();
  const { logger } = usePlatform();
  const [clockFormat] = useSetting('clock');
  const { onValueChange, ...pickerValue } = usePickerValue(props);

  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...pickerValue,
      is24Hour: clockFormat === '24h',
      positiveButton: { label: t('common.ok') },
      negativeButton: { label: t('common.cancel') },
      onValueChange: (event, date) => {
        onValueChange(event, date);
        onClose();
      },
      onDismiss: onClose,
      onError: (error) => {
        logger.warn(`Opening the ${mode} picker failed.`, error);
        onClose();
      },
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode).catch((error: unknown) =>
        logger.warn(`Dismissing the ${mode} picker failed.`, error),
      );
    };
  }, [logger, mode]);

  return null;
}
