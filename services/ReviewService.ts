export interface ReviewService {
  /** Resolves whether or not the system showed its prompt. */
  requestReview(): Promise<void>;
  openStorePage(): Promise<void>;
}
