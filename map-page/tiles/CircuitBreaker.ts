import {
  getBackoffDelayMs,
  isProbeDue,
  requestRetry,
} from '../../domain/map/sourceFailure';
import type {RetryTrigger, SourceFailure} from '../../domain/map/sourceFailure';
import type {TileFailureReason, TileOutcome} from '../../domain/map/tileState';
import type {TileRequest} from './loadTileImage';

interface ProbeHandlers {
  loadTile(request: TileRequest): Promise<TileOutcome>;
  /** Called when a probe has ended the failure, before `onChange`. */
  onRecovery(): void;
  /** Called when a probe has settled or the backoff has elapsed. */
  onChange(): void;
}

/** Holds the failure of one tile source and sends the probes that can end it. */
export class CircuitBreaker {
  private failedCenterUrl: string | null = null;
  private rateLimitCount = 0;
  private probeController: AbortController | null = null;
  private backoffTimeoutId: number | undefined;

  constructor(
    public failure: SourceFailure | null,
    private readonly handlers: ProbeHandlers,
  ) {}

  recordFailure(reason: TileFailureReason, centerUrl: string | null): void {
    this.failure = {reason, backoffEndTime: null, isRetryRequested: false};
    this.failedCenterUrl = centerUrl;
    if (reason === 'rate-limited') {
      this.failure.backoffEndTime =
        Date.now() + getBackoffDelayMs(this.rateLimitCount, Math.random());
      this.rateLimitCount += 1;
    }
  }

  resetBackoff(): void {
    this.rateLimitCount = 0;
  }

  requestRetry(trigger: RetryTrigger): void {
    this.failure = this.failure && requestRetry(this.failure, trigger);
  }

  probeWhenDue(centerUrl: string): void {
    if (!this.failure || this.probeController) {
      return;
    }
    window.clearTimeout(this.backoffTimeoutId);
    const now = Date.now();
    const hasCenterTileChanged = centerUrl !== this.failedCenterUrl;
    if (isProbeDue(this.failure, {now, hasCenterTileChanged})) {
      this.sendProbe(centerUrl);
    } else if (this.failure.backoffEndTime !== null) {
      this.backoffTimeoutId = window.setTimeout(
        () => this.handlers.onChange(),
        this.failure.backoffEndTime - now,
      );
    }
  }

  stopProbing(): void {
    window.clearTimeout(this.backoffTimeoutId);
    this.probeController?.abort();
    this.probeController = null;
  }

  private async sendProbe(url: string): Promise<void> {
    const abortController = new AbortController();
    this.probeController = abortController;
    const image = new Image();
    const outcome = await this.handlers.loadTile({url, image, abortController});
    if (this.probeController !== abortController) {
      return;
    }
    this.probeController = null;
    if (outcome === 'loaded') {
      this.failure = null;
      this.handlers.onRecovery();
    } else {
      this.recordFailure(outcome, url);
    }
    this.handlers.onChange();
  }
}
