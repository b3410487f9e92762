import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import type { LoadFailure } from '../../redux/slices/storageSlice';

interface ErrorScreenProps {
  cause: LoadFailure | 'renderError';
  onRetry: () => void;
}

export function ErrorScreen({ cause, onRetry }: ErrorScreenProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
        <EmptyState
          icon={TriangleAlert}
          title={t(`launch.${cause}Title`)}
          message={t(`launch.${cause}Message`)}
          isError
        >
          <Button label={t('common.retry')} onPress={onRetry} />
        </EmptyState>
      </ScrollView>
    </Screen>
  );
}
