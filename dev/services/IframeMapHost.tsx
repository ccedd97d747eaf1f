import {useEffect, useImperativeHandle, useRef} from 'react';
import type {CSSProperties, ReactElement} from 'react';
import type {MapHostProps} from '../../services/MapHost';

/** The object that react-native-webview provides on the phone. */
const BRIDGE_SCRIPT =
  '<script>window.ReactNativeWebView = {postMessage: data => parent.postMessage(data)};</script>';

const LONG_PRESS_DELAY_MS = 600;
const LONG_PRESS_TOLERANCE_PX = 3;

const IFRAME_STYLE: CSSProperties = {flex: 1, width: '100%', border: 0};

/** Runs the map page in the browser preview, in place of the phone's WebView. */
export function IframeMapHost({
  ref,
  html,
  accessibilityLabel,
  onMessage,
}: MapHostProps): ReactElement {
  const iframeRef = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(
    ref,
    () => ({
      postMessage: data => iframeRef.current?.contentWindow?.postMessage(data),
    }),
    [],
  );

  useEffect(() => {
    function handleMessage(event: MessageEvent<string>): void {
      if (event.source === iframeRef.current?.contentWindow) {
        onMessage(event.data);
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  return (
    <iframe
      ref={iframeRef}
      title={accessibilityLabel}
      srcDoc={html.replace('<body>', `<body>${BRIDGE_SCRIPT}`)}
      onLoad={event => emulateLongPress(event.currentTarget.contentDocument!)}
      style={IFRAME_STYLE}
    />
  );
}

/** Turns a held mouse button into the `contextmenu` event of a held finger. */
function emulateLongPress(page: Document): void {
  let timeoutId: number | undefined;
  let downPosition = {clientX: 0, clientY: 0};

  page.addEventListener('mousedown', ({target, clientX, clientY}) => {
    downPosition = {clientX, clientY};
    const event = new MouseEvent('contextmenu', {
      ...downPosition,
      bubbles: true,
    });
    timeoutId = window.setTimeout(
      () => target?.dispatchEvent(event),
      LONG_PRESS_DELAY_MS,
    );
  });
  page.addEventListener('mousemove', ({clientX, clientY}) => {
    const distancePx = Math.hypot(
      clientX - downPosition.clientX,
      clientY - downPosition.clientY,
    );
    if (distancePx > LONG_PRESS_TOLERANCE_PX) {
      window.clearTimeout(timeoutId);
    }
  });
  page.addEventListener('mouseup', () => window.clearTimeout(timeoutId));
}
