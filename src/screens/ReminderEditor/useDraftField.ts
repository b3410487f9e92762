import type { Draft } from '../../domain/draft';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { draftChanged } from '../../redux/slices/editorSlice';

/** Returns one field of the Editor's draft and its setter. */
export function useDraftField<Name extends keyof Draft>(name: Name) {
  const dispatch = useAppDispatch();
  const value = useAppSelector((state) => state.editor.form.draft[name]);
  const setValue = (newValue: Draft[Name]) => {
    dispatch(draftChanged({ [name]: newValue }));
  };
  return [value, setValue] as const;
}
