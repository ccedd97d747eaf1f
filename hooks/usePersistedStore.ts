import {useEffect, useState} from 'react';
import {createStore} from '../redux/createStore';
import type {AppStore} from '../redux/createStore';
import {startPersistence} from '../redux/persistence/startPersistence';
import type {Services} from '../services/Services';

/** Returns the store once the stored data is loaded into it, and null before. */
export function usePersistedStore(services: Services): AppStore | null {
  const [loadedStore, setLoadedStore] = useState<AppStore | null>(null);

  useEffect(() => {
    const store = createStore(services);
    const persistence = startPersistence(store, services);
    persistence.initialLoad.then(() => setLoadedStore(store));
    return persistence.stop;
  }, [services]);

  return loadedStore;
}
