import type {Unsubscribe} from '../services/Unsubscribe';

const listeners = new Set<() => void>();
let lastSystemRequest = '';

/** Shows in the panel what a phone would hand to another app. */
export async function logSystemRequest(description: string): Promise<void> {
  lastSystemRequest = description;
  listeners.forEach(listener => listener());
}

export function getLastSystemRequest(): string {
  return lastSystemRequest;
}

export function subscribeToSystemRequests(onChange: () => void): Unsubscribe {
  listeners.add(onChange);
  return () => listeners.delete(onChange);
}
