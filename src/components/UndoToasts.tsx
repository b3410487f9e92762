import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { useKeyCommands } from '../hooks/useKeyCommands';
import { undoChanges } from '../redux/thunks/reminderThunks';
import { UndoToast } from './UndoToast';

/** One toast for each kind of change that can still be undone. */
export function UndoToasts() {
  const dispatch = useAppDispatch();
  const batches = useAppSelector((state) => state.undo);

  useKeyCommands((command) => {
    const latestBatch = batches.at(-1);
    if (command !== 'undo' || !latestBatch) return false;
    void dispatch(undoChanges(latestBatch.kind));
    return true;
  });

  return batches.map(({ kind, previousVersions }) => (
    <UndoToast
      key={kind}
      kind={kind}
      count={previousVersions.length}
      onUndo={() => void dispatch(undoChanges(kind))}
    />
  ));
}
