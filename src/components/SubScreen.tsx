import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { Screen } from './Screen';
import { StorageNotices } from './StorageNotices';
import { useStyles } from './SubScreen.styles';
import { Title } from './Title';

interface SubScreenProps {
  title: string;
  dialog?: ReactNode;
  children: ReactNode;
}

/** A pushed screen: a back button and a title over content of a readable width. */
export function SubScreen({ title, dialog, children }: SubScreenProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <Screen dialog={dialog}>
      <View style={styles.circle} />
      <View style={[styles.column, { marginTop: insets.top }]}>
        <View style={styles.header}>
          <IconButton
            icon={ChevronLeft}
            label={t('common.back')}
            onPress={() => navigation.goBack()}
            isRaised
            isDirectional
          />
          <View style={styles.title}>
            <Title>{title}</Title>
          </View>
        </View>
        <StorageNotices />
        {children}
      </View>
    </Screen>
  );
}
