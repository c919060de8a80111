import { useDispatch, useSelector } from 'react-redux';
import type { RootState } from './root-reducer';
import type { AppStore } from './store';

export const useStoreDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useStoreSelector = useSelector.withTypes<RootState>();
