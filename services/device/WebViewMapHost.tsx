import {useImperativeHandle, useRef, useState} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {WebView} from 'react-native-webview';
import {displayName, supportUrl} from '../../app.json';
import {version} from '../../package.json';
import type {MapHostProps} from '../MapHost';

/** Both tile policies require the app's name and prohibit a browser's string. */
const USER_AGENT = `${displayName}/${version} (+${supportUrl})`;

/** Never requested. A page without an HTTP origin gets no HTTP cache. */
const BASE_URL = `${supportUrl}/map/`;

/** The library opens URLs outside this list in the browser instead of asking us. */
const ORIGIN_WHITELIST = ['*'];

export function WebViewMapHost({
  ref,
  html,
  accessibilityLabel,
  onMessage,
}: MapHostProps): ReactElement {
  const webViewRef = useRef<WebView>(null);
  const [restartCount, setRestartCount] = useState(0);

  useImperativeHandle(
    ref,
    () => ({postMessage: data => webViewRef.current?.postMessage(data)}),
    [],
  );

  // Android cannot reuse a WebView whose process has ended, so a new key replaces it.
  function restartWebView(): void {
    setRestartCount(count => count + 1);
  }

  return (
    <WebView
      key={restartCount}
      ref={webViewRef}
      accessibilityLabel={accessibilityLabel}
      source={{html, baseUrl: BASE_URL}}
      userAgent={USER_AGENT}
      originWhitelist={ORIGIN_WHITELIST}
      onShouldStartLoadWithRequest={request => request.url === BASE_URL}
      onMessage={event => onMessage(event.nativeEvent.data)}
      onContentProcessDidTerminate={restartWebView}
      onRenderProcessGone={restartWebView}
      fraudulentWebsiteWarningEnabled={false}
      allowsLinkPreview={false}
      dataDetectorTypes={['none']}
      automaticallyAdjustContentInsets={false}
      scrollEnabled={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({
  webView: {backgroundColor: 'transparent'},
});
