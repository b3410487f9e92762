import { UNDO_TIMEOUT_MS, undoEnded, undoOffered } from '../slices/undoSlice';
import type { ListenerContext } from '../storeTypes';

/** Ends each Undo offer after `UNDO_TIMEOUT_MS`, unless a change of the same kind extends it. */
export function startUndoListeners({ startListening, dispatch }: ListenerContext) {
  startListening({
    actionCreator: undoOffered,
    effect: async ({ payload: { kind } }, { condition }) => {
      const isExtended = await condition(
        (action) => undoOffered.match(action) && action.payload.kind === kind,
        UNDO_TIMEOUT_MS,
      );
      if (!isExtended) dispatch(undoEnded(kind));
    },
  });
}
