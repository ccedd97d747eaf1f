import {useAppSelector} from '../redux/hooks';
import {selectSettings} from '../redux/slices/settingsSlice';
import type {Settings} from '../redux/slices/settingsSlice';

export function useSettings(): Settings {
  return useAppSelector(selectSettings);
}
