import type {TileFailureReason} from './tileState';

/**
 * The open state of a tile source's circuit breaker. While it lasts, the only
 * request is a probe for the tile at the centre; a successful probe ends it.
 */
export interface SourceFailure {
  reason: TileFailureReason;
  /** End of the backoff in milliseconds since the Unix epoch; null without one. */
  backoffEndTime: number | null;
  /** True from Retry or a reconnection until the probe has a result. */
  isRetryRequested: boolean;
}

export type RetryTrigger = 'user' | 'reconnection';

const INITIAL_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 64_000;
const MAX_JITTER_MS = 1000;

/**
 * Delay after a 429 that follows `previousRateLimitCount` others: 1, 2, 4 … 64 s
 * as swisstopo prescribes, plus `jitterRatio` (0…1) of a second.
 */
export function getBackoffDelayMs(
  previousRateLimitCount: number,
  jitterRatio: number,
): number {
  const delayMs = INITIAL_BACKOFF_MS * 2 ** previousRateLimitCount;
  return Math.min(delayMs, MAX_BACKOFF_MS) + jitterRatio * MAX_JITTER_MS;
}

/** Only the user overrides a 403 or a backoff; a reconnection does not. */
export function requestRetry(
  failure: SourceFailure,
  trigger: RetryTrigger,
): SourceFailure {
  const isBlockedByServer =
    failure.reason === 'refused' || failure.reason === 'rate-limited';
  return trigger === 'reconnection' && isBlockedByServer
    ? failure
    : {...failure, isRetryRequested: true};
}

export function isProbeDue(
  failure: SourceFailure,
  {now, hasCenterTileChanged}: {now: number; hasCenterTileChanged: boolean},
): boolean {
  if (failure.isRetryRequested) {
    return true;
  }
  if (failure.backoffEndTime !== null) {
    return now >= failure.backoffEndTime;
  }
  return failure.reason !== 'refused' && hasCenterTileChanged;
}
