import {useEffect, useState} from 'react';
import {isPlaintext, rankDecodings} from '../domain/autoDecode/rankDecodings';
import type {Decoding} from '../domain/autoDecode/rankDecodings';

export interface DecodingReport {
  text: string;
  decodings: Decoding[];
  isPlaintext: boolean;
}

const DEBOUNCE_DELAY_MS = 300;

/** Ranks the decodings of `text` once typing pauses. Returns null until then. */
export function useDecodings(text: string): DecodingReport | null {
  const [report, setReport] = useState<DecodingReport | null>(null);
  useEffect(() => {
    const timer = setTimeout(
      () =>
        setReport({
          text,
          decodings: rankDecodings(text),
          isPlaintext: isPlaintext(text),
        }),
      DEBOUNCE_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [text]);
  return report?.text === text ? report : null;
}
