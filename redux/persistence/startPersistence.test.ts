import {createFakeServices} from '../../test/fakes/createFakeServices';
import {createFakeStorage} from '../../test/fakes/createFakeStorage';
import {createStore} from '../createStore';
import {addFavourite, selectFavourites} from '../slices/favouritesSlice';
import {selectSettings, updateSettings} from '../slices/settingsSlice';
import {
  retryStorage,
  selectHasStorageFailure,
} from '../slices/storageStatusSlice';
import {startPersistence} from './startPersistence';

const STORED_FAVOURITES = JSON.stringify([{tableId: 'pigpen', addedAt: 1}]);
const BRAILLE = {tableId: 'braille', addedAt: 2};

async function loadStore(items = {}, storageOverrides = {}) {
  const storage = Object.assign(createFakeStorage(items), storageOverrides);
  const services = createFakeServices({storage});
  const store = createStore(services);
  await startPersistence(store, services).initialLoad;
  return {store, ...services};
}

function listRecoveredTexts(storage) {
  return [...storage.items]
    .filter(([key]) => key.includes(':recovery:'))
    .map(([, text]) => text);
}

beforeEach(() => jest.useFakeTimers());

describe('writes', () => {
  it('do not follow a load without edits', async () => {
    const {storage} = await loadStore({'favourites:v1': STORED_FAVOURITES});

    await jest.runAllTimersAsync();

    expect(storage.setItem).not.toHaveBeenCalled();
  });

  it('are coalesced', async () => {
    const {store, storage} = await loadStore();

    store.dispatch(updateSettings({lengthUnit: 'ft'}));
    store.dispatch(updateSettings({language: 'fr'}));
    await jest.runAllTimersAsync();

    expect(storage.setItem).toHaveBeenCalledTimes(1);
  });

  it('land in order when the first is slow', async () => {
    const {store, storage} = await loadStore();
    storage.setItem.mockImplementationOnce(async (key, value) => {
      await new Promise(resolve => setTimeout(resolve, 5000));
      storage.items.set(key, value);
    });

    store.dispatch(updateSettings({language: 'de'}));
    await jest.advanceTimersByTimeAsync(1000);
    store.dispatch(updateSettings({language: 'fr'}));
    await jest.runAllTimersAsync();

    expect(storage.readJson('settings:v1').language).toBe('fr');
  });

  it('are flushed when the app leaves the foreground', async () => {
    const {store, storage, appStateMonitor} = await loadStore();

    store.dispatch(addFavourite(BRAILLE));
    appStateMonitor.setIsActive(false);
    await jest.advanceTimersByTimeAsync(0);

    expect(storage.readJson('favourites:v1')).toEqual([BRAILLE]);
  });

  it('clear their failure once a retry succeeds', async () => {
    const {store, storage} = await loadStore({}, {failsWrites: true});
    store.dispatch(addFavourite(BRAILLE));
    await jest.runAllTimersAsync();

    storage.failsWrites = false;
    store.dispatch(retryStorage());
    await jest.runAllTimersAsync();

    expect(selectHasStorageFailure(store.getState(), 'write')).toBe(false);
  });
});

describe('after a failed read', () => {
  it('the state has its defaults', async () => {
    const {store} = await loadStore(
      {'favourites:v1': STORED_FAVOURITES},
      {failsReads: true},
    );

    expect(selectFavourites(store.getState())).toEqual([]);
  });

  it('an edit does not overwrite the stored value', async () => {
    const {store, storage} = await loadStore(
      {'favourites:v1': STORED_FAVOURITES},
      {failsReads: true},
    );

    store.dispatch(addFavourite(BRAILLE));
    await jest.runAllTimersAsync();

    expect(storage.items.get('favourites:v1')).toBe(STORED_FAVOURITES);
  });

  it('an added item is merged with the stored ones once they can be read', async () => {
    const {store, storage} = await loadStore(
      {'favourites:v1': STORED_FAVOURITES},
      {failsReads: true},
    );

    store.dispatch(addFavourite(BRAILLE));
    storage.failsReads = false;
    await jest.runAllTimersAsync();

    expect(
      storage.readJson('favourites:v1').map(({tableId}) => tableId),
    ).toEqual(['pigpen', 'braille']);
  });

  it('a changed setting is merged with the stored ones once they can be read', async () => {
    const {store, storage} = await loadStore(
      {'settings:v1': '{"lengthUnit":"ft","language":"de"}'},
      {failsReads: true},
    );

    store.dispatch(updateSettings({language: 'fr'}));
    storage.failsReads = false;
    await jest.runAllTimersAsync();

    expect(storage.readJson('settings:v1')).toMatchObject({
      lengthUnit: 'ft',
      language: 'fr',
    });
  });
});

describe('corrupt data', () => {
  it.each(['{"lengthUnit":', '[]', 'null', '', '{"lengthUnit":"yd"}'])(
    '%j is kept under a recovery key',
    async text => {
      const {storage} = await loadStore({'settings:v1': text});

      expect(listRecoveredTexts(storage)).toEqual([text]);
    },
  );

  it('does not affect the valid settings beside it', async () => {
    const {store} = await loadStore({
      'settings:v1': '{"lengthUnit":"yd","language":"fr"}',
    });

    expect(selectSettings(store.getState())).toMatchObject({
      lengthUnit: 'm',
      language: 'fr',
    });
  });

  it('does not affect the valid items beside it', async () => {
    const {store} = await loadStore({
      'favourites:v1': JSON.stringify([{tableId: 7}, BRAILLE]),
    });

    expect(selectFavourites(store.getState())).toEqual([BRAILLE]);
  });

  it('is not overwritten while its recovery copy cannot be written', async () => {
    const setItem = jest.fn().mockRejectedValue(new Error('The disk is full.'));
    await loadStore({'favourites:v1': '[{'}, {setItem});

    await jest.runAllTimersAsync();

    expect(setItem).not.toHaveBeenCalledWith(
      'favourites:v1',
      expect.anything(),
    );
  });
});
