import { CloudError } from '../src/services/sync/CloudError';
import type { FakeCloudStore } from '../test/fakes/FakeCloudStore';
import type { FakeScheduler } from '../test/fakes/FakeScheduler';
import { STORAGE_CONDITIONS } from './PreviewStorage';
import type { PreviewStorage } from './PreviewStorage';

const CLOUD_FAILURES = ['unavailable', 'quotaExceeded', 'zoneErased'] as const;
const CLOUD_CONDITIONS = ['signedIn', 'signedOut', 'slow', ...CLOUD_FAILURES] as const;
const PERMISSIONS = ['granted', 'undetermined', 'inexact', 'denied'] as const;
const SLOW_LATENCY_MS = 5000;

/** A condition of a fake. The debug panel sets it, and so does the query parameter `name`. */
export interface FakeControl {
  name: string;
  options: readonly string[];
  initialOption: string | undefined;
  select: (option: string) => void;
}

interface Fakes {
  cloudStore: FakeCloudStore;
  scheduler: FakeScheduler;
  storage: PreviewStorage;
}

/** Creates the controls and applies those that `query` names. */
export function createFakeControls(fakes: Fakes, query: URLSearchParams): FakeControl[] {
  const { cloudStore, scheduler, storage } = fakes;

  function createControl<Option extends string>(
    name: string,
    options: readonly Option[],
    apply: (option: Option) => void,
  ): FakeControl {
    const select = (value: string) => {
      const option = options.find((candidate) => candidate === value);
      if (!option) throw new Error(`${name} is "${value}"; expected one of ${options.join(', ')}.`);
      apply(option);
    };
    const initialOption = query.get(name) ?? undefined;
    if (initialOption) select(initialOption);
    return { name, options, initialOption, select };
  }

  return [
    createControl('cloud', CLOUD_CONDITIONS, (condition) => {
      const code = CLOUD_FAILURES.find((candidate) => candidate === condition);
      cloudStore.failure = code ? new CloudError(code, `The cloud condition is ${code}.`) : null;
      cloudStore.isSignedOut = condition === 'signedOut';
      cloudStore.latencyMs = condition === 'slow' ? SLOW_LATENCY_MS : 0;
    }),
    createControl('permission', PERMISSIONS, (permission) => (scheduler.permission = permission)),
    createControl('storage', STORAGE_CONDITIONS, (condition) => (storage.condition = condition)),
  ];
}
