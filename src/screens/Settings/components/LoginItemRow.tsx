import Power from 'lucide-react-native/icons/power';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../../components/SwitchRow';
import { usePlatform } from '../../../hooks/usePlatform';
import type { LoginItem } from '../../../platform/LoginItem';

export function LoginItemRow({ loginItem }: { loginItem: LoginItem }) {
  const { t } = useTranslation();
  const { logger } = usePlatform();
  const [isEnabled, setIsEnabled] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    loginItem
      .isEnabled()
      .then(setIsEnabled)
      .catch((error: unknown) => logger.warn('Reading the login item failed.', error));
  }, [logger, loginItem]);

  const handleChange = async (isOn: boolean) => {
    setHasFailed(false);
    try {
      await loginItem.setEnabled(isOn);
      setIsEnabled(await loginItem.isEnabled());
    } catch (error) {
      logger.warn('Changing the login item failed.', error);
      setHasFailed(true);
    }
  };

  return (
    <SwitchRow
      icon={Power}
      title={t('settings.launchAtLogin')}
      detail={hasFailed ? t('settings.launchAtLoginFailed') : undefined}
      detailColor="danger"
      isOn={isEnabled}
      onChange={(isOn) => void handleChange(isOn)}
    />
  );
}
