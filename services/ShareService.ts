export interface ShareService {
  /** Opens the system share sheet. Dismissing the sheet is not a failure. */
  shareText(message: string): Promise<void>;
}
