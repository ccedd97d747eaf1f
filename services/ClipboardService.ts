export interface ClipboardService {
  /** Can show a system prompt on iOS: call it only from a user's press. */
  readText(): Promise<string>;
  writeText(text: string): void;
}
