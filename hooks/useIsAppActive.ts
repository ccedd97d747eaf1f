import {useSyncExternalStore} from 'react';
import {useServices} from './useServices';

export function useIsAppActive(): boolean {
  const {appStateMonitor} = useServices();
  return useSyncExternalStore(
    appStateMonitor.subscribe,
    appStateMonitor.isActive,
  );
}
