import { buildReminder } from '../../../test/buildReminder';
import { createTestApp } from '../../../test/createTestApp';
import { undoEnded, undoOffered } from '../slices/undoSlice';

function buildOffer(kind) {
  return undoOffered({ kind, previousVersions: [buildReminder()] });
}

it('does not extend an offer for a change of another kind', async () => {
  const { store } = await createTestApp();
  store.dispatch(buildOffer('deleted'));
  await jest.advanceTimersByTimeAsync(4000);
  store.dispatch(buildOffer('movedToTomorrow'));

  await jest.advanceTimersByTimeAsync(1000);

  expect(store.getState().undo).toMatchObject([{ kind: 'movedToTomorrow' }]);
});

it('does not end an offer at the timeout of one that was already undone', async () => {
  const { store } = await createTestApp();
  store.dispatch(buildOffer('deleted'));
  await jest.advanceTimersByTimeAsync(4000);
  store.dispatch(undoEnded('deleted'));
  store.dispatch(buildOffer('deleted'));

  await jest.advanceTimersByTimeAsync(4999);

  expect(store.getState().undo).toMatchObject([{ kind: 'deleted' }]);
});
