import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import type { Reminder } from '../../domain/reminder';

export const UNDO_TIMEOUT_MS = 5000;

export type UndoKind = 'deleted' | 'movedToToday' | 'movedToTomorrow';

/** Changes of one kind, each made within `UNDO_TIMEOUT_MS` of the last. They share one toast. */
export interface UndoBatch {
  kind: UndoKind;
  previousVersions: Reminder[];
}

export const undoSlice = createSlice({
  name: 'undo',
  initialState: [] as UndoBatch[],
  reducers: {
    undoOffered(batches, action: PayloadAction<UndoBatch>) {
      const { kind, previousVersions } = action.payload;
      const earlier = batches.find((batch) => batch.kind === kind)?.previousVersions ?? [];
      const earlierIds = new Set(earlier.map(({ id }) => id));
      const added = previousVersions.filter(({ id }) => !earlierIds.has(id));
      const otherBatches = batches.filter((batch) => batch.kind !== kind);
      return [...otherBatches, { kind, previousVersions: [...earlier, ...added] }];
    },
    undoEnded(batches, action: PayloadAction<UndoKind>) {
      return batches.filter((batch) => batch.kind !== action.payload);
    },
  },
});

export const { undoOffered, undoEnded } = undoSlice.actions;
