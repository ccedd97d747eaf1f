import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

const DEBOUNCE_DELAY_MS = 700;
const MAX_ANNOUNCEMENT_LENGTH = 200;

/** Has the screen reader announce `text` once it stops changing. */
export function useAnnouncement(text: string | null | undefined): void {
  useEffect(() => {
    if (!text) {
      return;
    }
    const timer = setTimeout(
      () =>
        AccessibilityInfo.announceForAccessibility(
          text.slice(0, MAX_ANNOUNCEMENT_LENGTH),
        ),
      DEBOUNCE_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [text]);
}
