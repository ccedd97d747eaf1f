import type {Services} from '../../services/Services';
import type {AppStore} from '../createStore';
import {selectStorageRetryCount} from '../slices/storageStatusSlice';
import {EntrySynchronizer} from './EntrySynchronizer';
import {PERSISTED_ENTRIES} from './persistedEntries';

interface Persistence {
  /** Resolves once every key has been read or has failed. */
  initialLoad: Promise<void>;
  /** Flushes pending writes and stops observing the store. */
  stop(): void;
}

export function startPersistence(
  store: AppStore,
  {storage, appStateMonitor}: Pick<Services, 'storage' | 'appStateMonitor'>,
): Persistence {
  const synchronizers = PERSISTED_ENTRIES.map(
    entry => new EntrySynchronizer(entry, store, storage),
  );
  let handledRetryCount = selectStorageRetryCount(store.getState());

  async function synchronizeAll(): Promise<void> {
    await Promise.all(
      synchronizers.map(synchronizer => synchronizer.synchronize()),
    );
  }

  function handleStoreChange(): void {
    synchronizers.forEach(synchronizer =>
      synchronizer.scheduleWriteIfChanged(),
    );
    const retryCount = selectStorageRetryCount(store.getState());
    if (retryCount !== handledRetryCount) {
      handledRetryCount = retryCount;
      synchronizeAll();
    }
  }

  const unsubscribeFromStore = store.subscribe(handleStoreChange);
  // Leaving the foreground flushes pending writes; returning retries failed operations.
  const unsubscribeFromAppState = appStateMonitor.subscribe(synchronizeAll);

  return {
    initialLoad: synchronizeAll(),
    stop() {
      unsubscribeFromStore();
      unsubscribeFromAppState();
      synchronizeAll();
    },
  };
}
