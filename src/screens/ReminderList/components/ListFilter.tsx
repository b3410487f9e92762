import { FilterField } from '../../../components/FilterField';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { useFilterPreparation } from '../../../hooks/useFilterPreparation';
import { selectSections } from '../../../redux/selectors/listSelectors';
import { filterTextChanged, rowSelected } from '../../../redux/slices/listSlice';

export function ListFilter() {
  const dispatch = useAppDispatch();
  const filterText = useAppSelector((state) => state.list.filterText);
  const prepareFilter = useFilterPreparation(selectSections);
  return (
    <FilterField
      value={filterText}
      onChangeText={(text) => dispatch(filterTextChanged(text))}
      onFocus={() => {
        dispatch(rowSelected(null));
        prepareFilter();
      }}
    />
  );
}
