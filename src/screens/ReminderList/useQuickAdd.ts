import { useMemo, useState } from 'react';
import { parseTypedDate, prepareTypedDates } from '../../domain/typedDates/parseTypedDate';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectLanguage } from '../../redux/selectors/settingsSelectors';
import { quickAddTextChanged } from '../../redux/slices/editorSlice';
import { rowSelected } from '../../redux/slices/listSlice';
import { openNewReminder } from '../../redux/thunks/editorThunks';

/** The quick-add text, the date found in it, and the step from there to the Editor. */
export function useQuickAdd() {
  const dispatch = useAppDispatch();
  const text = useAppSelector((state) => state.editor.quickAddText);
  const language = useAppSelector(selectLanguage);
  const clock = useAppSelector((state) => state.system.clock);
  const [isDateDismissed, setIsDateDismissed] = useState(false);
  if (isDateDismissed && text === '') setIsDateDismissed(false);

  // Metro's inline requires load the parser at its first call, so a launch does not.
  const typedDate = useMemo(
    () => (text === '' || isDateDismissed ? null : parseTypedDate(text, language, clock)),
    [clock, isDateDismissed, language, text],
  );

  return {
    text,
    typedDate,
    setText: (newText: string) => dispatch(quickAddTextChanged(newText)),
    handleFocus: () => {
      dispatch(rowSelected(null));
      prepareTypedDates(language);
    },
    dismissDate: () => setIsDateDismissed(true),
    openEditor: () =>
      dispatch(openNewReminder(typedDate ?? { text: text.trim() }, { isFromQuickAdd: true })),
  };
}
