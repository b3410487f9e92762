import { createNativeStackNavigator } from '@react-navigation/native-stack';

type RootStackParams = {
  ReminderList: undefined;
  /** Takes no parameters: the store holds the open draft. */
  ReminderEditor: undefined;
  Settings: undefined;
  Language: undefined;
  Completed: undefined;
};

/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type --
   React Navigation types `useNavigation` through this declaration. */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}

export const RootStack = createNativeStackNavigator<RootStackParams>();
