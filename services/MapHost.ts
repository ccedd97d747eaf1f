import type {Ref} from 'react';

export interface MapHostHandle {
  /** Delivers `data` to the page as a `message` event. */
  postMessage(data: string): void;
}

/**
 * A component that fills its parent with the page `html` and gives that page
 * `window.ReactNativeWebView.postMessage`. It may restart the page at any time.
 */
export interface MapHostProps {
  ref: Ref<MapHostHandle>;
  html: string;
  accessibilityLabel: string;
  onMessage(data: string): void;
}
