import {shareSubscription} from './shareSubscription';

function createSharedSource() {
  const unsubscribeFromSource = jest.fn();
  const subscribeToSource = jest.fn(() => unsubscribeFromSource);
  return {
    subscribe: shareSubscription(subscribeToSource),
    emitValue: value => subscribeToSource.mock.lastCall[0](value),
    subscribeToSource,
    unsubscribeFromSource,
  };
}

describe('shareSubscription', () => {
  it('subscribes to the source once for several subscribers', () => {
    const {subscribe, subscribeToSource} = createSharedSource();

    subscribe(jest.fn());
    subscribe(jest.fn());

    expect(subscribeToSource).toHaveBeenCalledTimes(1);
  });

  it('replays the latest value to a later subscriber', () => {
    const {subscribe, emitValue} = createSharedSource();
    const listener = jest.fn();
    subscribe(jest.fn());
    emitValue(0);

    subscribe(listener);

    expect(listener.mock.calls).toEqual([[0]]);
  });

  it('keeps the source while a subscriber remains', () => {
    const {subscribe, unsubscribeFromSource} = createSharedSource();
    const unsubscribe = subscribe(jest.fn());
    subscribe(jest.fn());

    unsubscribe();

    expect(unsubscribeFromSource).not.toHaveBeenCalled();
  });

  it('ignores a repeated unsubscribe', () => {
    const {subscribe, unsubscribeFromSource} = createSharedSource();
    const unsubscribe = subscribe(jest.fn());

    unsubscribe();
    unsubscribe();

    expect(unsubscribeFromSource).toHaveBeenCalledTimes(1);
  });

  it('replays no value of an ended source subscription', () => {
    const {subscribe, emitValue} = createSharedSource();
    const listener = jest.fn();
    const unsubscribe = subscribe(jest.fn());
    emitValue(90);
    unsubscribe();

    subscribe(jest.fn());
    subscribe(listener);

    expect(listener).not.toHaveBeenCalled();
  });
});
