import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import { EMPTY_DRAFT, hasDraftChanged, patchDraft } from '../../domain/draft';
import type { Draft } from '../../domain/draft';

interface EditorForm {
  /** `null` for a new reminder. */
  reminderId: string | null;
  initialDraft: Draft;
  draft: Draft;
  /** The quick-add field keeps its text until the form that takes it over opens. */
  isFromQuickAdd?: boolean;
}

/** The draft lives here, so that it outlasts a rotation and can be opened before React mounts. */
interface EditorState {
  quickAddText: string;
  isOpen: boolean;
  /** Kept after closing, while the sheet slides away. */
  form: EditorForm;
  /** Increases with each opened form, to reset the Editor's view state. */
  formKey: number;
  /** Set while the user is asked to discard the draft. Without a `nextForm`, the Editor closes. */
  discardRequest: { nextForm: EditorForm | null } | null;
}

const initialState: EditorState = {
  quickAddText: '',
  isOpen: false,
  form: { reminderId: null, initialDraft: EMPTY_DRAFT, draft: EMPTY_DRAFT },
  formKey: 0,
  discardRequest: null,
};

export function hasUnsavedChanges({ isOpen, form }: EditorState): boolean {
  return isOpen && hasDraftChanged(form.initialDraft, form.draft);
}

function replaceForm(state: EditorState, nextForm: EditorForm | null) {
  state.discardRequest = null;
  state.isOpen = nextForm !== null;
  if (!nextForm) return;
  state.form = nextForm;
  state.formKey += 1;
  if (nextForm.isFromQuickAdd) state.quickAddText = '';
}

function requestForm(state: EditorState, nextForm: EditorForm | null) {
  if (hasUnsavedChanges(state)) state.discardRequest = { nextForm };
  else replaceForm(state, nextForm);
}

export const editorSlice = createSlice({
  name: 'editor',
  initialState,
  reducers: {
    quickAddTextChanged(state, action: PayloadAction<string>) {
      state.quickAddText = action.payload;
    },
    editorOpenRequested(state, { payload: nextForm }: PayloadAction<EditorForm>) {
      const isAlreadyOpen =
        state.isOpen &&
        nextForm.reminderId !== null &&
        nextForm.reminderId === state.form.reminderId;
      if (!isAlreadyOpen) requestForm(state, nextForm);
    },
    editorCloseRequested(state) {
      requestForm(state, null);
    },
    editorClosed(state) {
      replaceForm(state, null);
    },
    draftChanged(state, action: PayloadAction<Partial<Draft>>) {
      state.form.draft = patchDraft(state.form.draft, action.payload);
    },
    discardConfirmed(state) {
      if (state.discardRequest) replaceForm(state, state.discardRequest.nextForm);
    },
    discardCancelled(state) {
      state.discardRequest = null;
    },
  },
});

export const {
  quickAddTextChanged,
  editorOpenRequested,
  editorCloseRequested,
  editorClosed,
  draftChanged,
  discardConfirmed,
  discardCancelled,
} = editorSlice.actions;
