import { useIsFocused } from '@react-navigation/native';
import type { RootState } from '../redux/root-reducer';
import { useStoreSelector } from '../redux/store-hooks';

/** Keeps its last value while the screen is hidden, so that a change does not render it. */
export function useFocusedSelector<Value>(
  selectValue: (state: RootState) => Value,
): Value {
  const isFocused = useIsFocused();
  return useStoreSelector(
    selectValue,
    (previous, next) => !isFocused || previous === next,
  );
}
