import type { Draft } from '../src/domain/draft';
import { draftChanged } from '../src/redux/slices/editorSlice';
import { openReminder, saveDraft } from '../src/redux/thunks/editorThunks';
import { flushPromises } from './createTestApp';
import type { TestApp } from './createTestApp';

/** Changes a reminder as the Editor does. */
export async function editReminder({ store }: TestApp, id: string, patch: Partial<Draft>) {
  store.dispatch(openReminder(id));
  store.dispatch(draftChanged(patch));
  await store.dispatch(saveDraft());
  await flushPromises();
}
