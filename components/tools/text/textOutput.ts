import type {TFunction} from 'i18next';
import type {ReactNode} from 'react';
import type {Direction} from '../../../domain/ciphers/direction';
import type {Transcription} from '../../../domain/ciphers/groupCode';
import {truncateText} from '../../../domain/text/truncateText';

/** What a text tool shows for its current input. */
export interface TextOutput {
  text?: string;
  /** Replaces the label "Result". */
  label?: string;
  /** Stands under the input field. */
  error?: string;
  /** Stands under the result. */
  warning?: string;
  /** Further cards that are derived from the input. */
  details?: ReactNode;
}

const MAX_TOKEN_LENGTH = 16;
const MAX_TOKEN_COUNT = 5;

/** Quotes a piece of the input for a message. */
export function quoteToken(token: string, t: TFunction): string {
  return t('tools.shared.quotation', {
    text: truncateText(token, MAX_TOKEN_LENGTH),
  });
}

export function createTranscriptionOutput(
  {text, unknownTokens}: Transcription,
  direction: Direction,
  t: TFunction,
): TextOutput {
  if (unknownTokens.length === 0) {
    return {text};
  }
  const tokens = Array.from(new Set(unknownTokens))
    .slice(0, MAX_TOKEN_COUNT + 1)
    .map((token, index) =>
      index < MAX_TOKEN_COUNT ? quoteToken(token, t) : '…',
    )
    .join(', ');
  return {text, warning: t(`tools.shared.unknown.${direction}`, {tokens})};
}
