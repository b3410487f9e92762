import { View } from 'react-native';
import { Screen } from '../../components/Screen';
import { useAppSelector } from '../../hooks/useAppStore';
import { useIsSplitLayout } from '../../hooks/useIsSplitLayout';
import {
  selectIsDiscardRequested,
  selectNeedsPermissionExplanation,
} from '../../redux/selectors/statusSelectors';
import { DiscardDialog } from '../ReminderEditor/components/DiscardDialog';
import { EditorPane } from '../ReminderEditor/EditorPane';
import { ListPane } from './components/ListPane';
import { PermissionDialog } from './components/PermissionDialog';
import { useStyles } from './ReminderListScreen.styles';

export function ReminderListScreen() {
  const styles = useStyles();
  const isSplit = useIsSplitLayout();
  const isDiscardRequested = useAppSelector(selectIsDiscardRequested);
  const needsPermissionExplanation = useAppSelector(selectNeedsPermissionExplanation);

  const discardDialog = isSplit && isDiscardRequested && <DiscardDialog />;
  const permissionDialog = needsPermissionExplanation && <PermissionDialog />;
  return (
    <Screen dialog={discardDialog || permissionDialog}>
      <View style={styles.panes}>
        <View style={isSplit ? styles.sidePane : styles.singlePane}>
          <ListPane />
        </View>
        {isSplit && <EditorPane />}
      </View>
    </Screen>
  );
}
