export interface ReviewService {
  /**
   * Resolves whether or not the system showed its prompt. Opens the store page
   * if the system reports an error.
   */
  requestReview(): Promise<void>;
  openStorePage(): Promise<void>;
}
