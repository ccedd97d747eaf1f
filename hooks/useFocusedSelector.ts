import {useIsFocused} from '@react-navigation/native';
import {useAppSelector} from '../redux/hooks';
import type {RootState} from '../redux/rootReducer';

/** Like `useAppSelector`, but a covered screen keeps its value until it is focused again. */
export function useFocusedSelector<Value>(
  selectValue: (state: RootState) => Value,
): Value {
  const isFocused = useIsFocused();
  return useAppSelector(
    selectValue,
    (previous, next) => previous === next || !isFocused,
  );
}
