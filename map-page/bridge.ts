import type {AppMessage, PageMessage} from '../domain/map/messages';

declare global {
  interface Window {
    ReactNativeWebView: {postMessage(data: string): void};
  }
}

export function sendToApp(message: PageMessage): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
}

export function subscribeToApp(onMessage: (message: AppMessage) => void): void {
  // react-native-webview dispatches on `window` on iOS and on `document` on
  // Android. A capturing listener on `window` receives both.
  window.addEventListener(
    'message',
    event => onMessage(JSON.parse(event.data)),
    {capture: true},
  );
}
