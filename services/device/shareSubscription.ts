import type {Unsubscribe} from '../Unsubscribe';

type Subscribe<Value> = (listener: (value: Value) => void) => Unsubscribe;

/**
 * Multicasts one subscription of `subscribeToSource`, which lasts from the
 * first subscriber to the last. A later subscriber first receives the latest
 * value, because the native sensors report changes only.
 */
export function shareSubscription<Value>(
  subscribeToSource: Subscribe<Value>,
): Subscribe<Value> {
  const subscribers = new Set<{listener: (value: Value) => void}>();
  let unsubscribeFromSource: Unsubscribe | undefined;
  let latestValue: Value | undefined;

  function publishValue(value: Value): void {
    latestValue = value;
    subscribers.forEach(({listener}) => listener(value));
  }

  return listener => {
    const subscriber = {listener};
    subscribers.add(subscriber);
    if (subscribers.size === 1) {
      unsubscribeFromSource = subscribeToSource(publishValue);
    } else if (latestValue !== undefined) {
      listener(latestValue);
    }
    return () => {
      if (subscribers.delete(subscriber) && subscribers.size === 0) {
        unsubscribeFromSource?.();
        latestValue = undefined;
      }
    };
  };
}
