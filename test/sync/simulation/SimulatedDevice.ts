import { createReminderFromDraft } from '../../../src/domain/draft';
import type { Reminder } from '../../../src/domain/reminder';
import { createAppStore } from '../../../src/redux/createAppStore';
import { draftChanged } from '../../../src/redux/slices/editorSlice';
import { openReminder, saveDraft } from '../../../src/redux/thunks/editorThunks';
import {
  deleteReminder,
  saveReminder,
  setReminderDone,
  undoChanges,
} from '../../../src/redux/thunks/reminderThunks';
import { buildDraft } from '../../buildDraft';
import { buildId } from '../../buildReminder';
import { createFakeServices } from '../../fakes/createFakeServices';
import type { FakeCloud } from '../../fakes/FakeCloud';
import { FakeTimeProvider } from '../../fakes/FakeTimeProvider';
import { FaultyCloudStore } from './FaultyCloudStore';
import { KillableStorage } from './KillableStorage';
import type { Oracle } from './Oracle';
import type { Fault, UserAction } from './scenarioArbitrary';

interface Environment {
  ownCloud: FakeCloud;
  /** Another person's account. The user never agrees to sync with it. */
  otherCloud: FakeCloud;
  oracle: Oracle;
  latencyMs: number;
}

function launchApp(
  { ownCloud, otherCloud, oracle, latencyMs }: Environment,
  timeProvider: FakeTimeProvider,
  storedValues: Iterable<[string, string]>,
) {
  const fakes = createFakeServices(timeProvider);
  const cloudStore = new FaultyCloudStore(ownCloud, otherCloud);
  cloudStore.latencyMs = latencyMs;
  const storage = new KillableStorage(storedValues, oracle, () => {
    cloudStore.disconnect();
    fakes.lifecycle.setActive(false);
  });
  const services = { ...fakes, cloudStore, storage };
  return { ...services, store: createAppStore(services) };
}

/** The real store and engine on faulty fakes. Its storage and its clock outlast a kill. */
export class SimulatedDevice {
  app: ReturnType<typeof launchApp>;
  private isOnline = true;

  constructor(private readonly environment: Environment) {
    this.app = launchApp(environment, new FakeTimeProvider(), []);
  }

  relaunchIfKilled() {
    const { storage, timeProvider } = this.app;
    if (!storage.isKilled) return;
    this.app = launchApp(this.environment, timeProvider, storage.values);
    if (!this.isOnline) this.app.cloudStore.disconnect();
  }

  /** `actionNumber` is unique in a scenario, and gives the action its id or text. */
  performAction(action: UserAction, actionNumber: number) {
    const previousById = this.getRecordsInMemory();
    this.dispatchAction(action, actionNumber);
    this.getRecordsInMemory().forEach((reminder, id) => {
      const previous = previousById.get(id);
      if (reminder !== previous) this.environment.oracle.recordUserChange(previous, reminder);
    });
  }

  applyFault(fault: Fault) {
    const { ownCloud, otherCloud } = this.environment;
    const { cloudStore, storage, lifecycle, timeProvider } = this.app;
    switch (fault.type) {
      case 'expireTokens':
        ownCloud.expireTokens();
        break;
      case 'loseZone':
        ownCloud.loseZone();
        break;
      case 'redeliverRecords':
        cloudStore.redeliverRecords();
        break;
      case 'setOnline':
        this.setOnline(fault.isOn);
        break;
      case 'setForeground':
        if (lifecycle.isActive() !== fault.isOn) lifecycle.setActive(fault.isOn);
        break;
      case 'setWritable':
        storage.isWriteFailing = !fault.isOn;
        break;
      case 'setChangeEvents':
        cloudStore.receivesChangeEvents = fault.isOn;
        break;
      case 'setAccount':
        cloudStore.isSignedOut = fault.account === 'none';
        cloudStore.cloud = fault.account === 'other' ? otherCloud : ownCloud;
        break;
      case 'setSkew':
        timeProvider.skewMs = fault.skewMs;
        break;
      case 'jumpClock':
        jest.setSystemTime(Date.now() + fault.durationMs);
        break;
      case 'injectCallFaults':
        cloudStore.callFaults = [...fault.callFaults];
        break;
      case 'killAtWrite':
        storage.scheduledKill = fault;
        break;
    }
  }

  /** Ends every fault but the clock skew. Calls in flight keep their delays. */
  clearFaults() {
    this.relaunchIfKilled();
    this.app.storage.scheduledKill = null;
    this.app.cloudStore.latencyMs = 0;
    this.applyFault({ type: 'injectCallFaults', callFaults: [] });
    this.applyFault({ type: 'setAccount', account: 'own' });
    this.applyFault({ type: 'setWritable', isOn: true });
    this.applyFault({ type: 'setOnline', isOn: true });
    this.applyFault({ type: 'setForeground', isOn: true });
  }

  /** Returns the reminders that the screens read, in the order of their creation. */
  getDisplayedReminders(): Reminder[] {
    const { open, completed } = this.app.store.getState().reminders;
    return [...open, ...completed].sort((first, second) => (first.id < second.id ? -1 : 1));
  }

  /** Awaits nothing, because the write of an action never settles after a kill. */
  private dispatchAction(action: UserAction, actionNumber: number) {
    const { store, timeProvider } = this.app;
    const text = `Text ${actionNumber}`;
    if (action.type === 'add') {
      const id = buildId(actionNumber);
      const reminder = createReminderFromDraft(id, buildDraft({ text }), timeProvider.getNowMs());
      void store.dispatch(saveReminder(reminder));
    }
    if (action.type === 'undo') void store.dispatch(undoChanges('deleted'));
    if (!('reminderIndex' in action)) return;

    // Only the latest reminders are changed, so that no later edit hides a loss in an earlier one.
    const reminders = this.getDisplayedReminders().reverse();
    const target = reminders[action.reminderIndex % reminders.length];
    if (!target) return;
    if (action.type === 'delete') void store.dispatch(deleteReminder(target.id));
    if (action.type === 'toggleDone') void store.dispatch(setReminderDone(target.id, !target.done));
    if (action.type === 'edit') {
      store.dispatch(openReminder(target.id));
      store.dispatch(draftChanged({ text }));
      void store.dispatch(saveDraft());
    }
  }

  private setOnline(isOnline: boolean) {
    if (isOnline === this.isOnline) return;
    this.isOnline = isOnline;
    if (isOnline) {
      this.app.cloudStore.reconnect();
      this.app.connectivity.emitReconnect();
    } else {
      this.app.cloudStore.disconnect();
    }
  }

  private getRecordsInMemory(): Map<string, Reminder> {
    const records = this.app.store.dispatch((_dispatch, _getState, { reminderAccess }) =>
      reminderAccess.getReminders(),
    );
    return new Map(Array.from(records, ([id, { reminder }]) => [id, reminder]));
  }
}
