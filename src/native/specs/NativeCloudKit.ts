import { TurboModuleRegistry } from 'react-native';
import type { CodegenTypes, TurboModule } from 'react-native';

export type NativeCloudKitEvent = {
  id: string;
  name: 'recordsChanged' | 'accountChanged';
};

export interface Spec extends TurboModule {
  performOperation(name: string, inputJson: string): Promise<string>;
  /** Call after subscribing to `onEvent`. The module holds its events until then. */
  startEvents(): void;
  /** Tells iOS that the silent push behind the event is handled, so it may suspend the app. */
  finishEvent(eventId: string): void;
  readonly onEvent: CodegenTypes.EventEmitter<NativeCloudKitEvent>;
}

/** `null` on Android. */
export default TurboModuleRegistry.get<Spec>('NativeCloudKit');
