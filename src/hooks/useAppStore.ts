import { useDispatch, useSelector, useStore } from 'react-redux';
import type { AppStore } from '../redux/createAppStore';
import type { RootState } from '../redux/rootReducer';
import type { AppDispatch } from '../redux/storeTypes';

export const useAppStore = useStore.withTypes<AppStore>();
export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
