import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import type { ImportSummary } from '../../services/importExport/importRecords';
import type { RejectionCause } from '../../services/importExport/readExportFile';

/** An import or export that has something to show. */
export type Transfer =
  | { status: 'importing'; progress: number }
  | { status: 'imported'; summary: ImportSummary }
  | { status: 'rejected'; cause: RejectionCause | 'unreadable' }
  | { status: 'exportFailed' };

export const transferSlice = createSlice({
  name: 'transfer',
  initialState: null as Transfer | null,
  reducers: {
    transferChanged: (_transfer, action: PayloadAction<Transfer | null>) => action.payload,
  },
});

export const { transferChanged } = transferSlice.actions;
