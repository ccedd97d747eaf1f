import {act, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {WebView} from 'react-native-webview';
import type {MapHostHandle} from '../MapHost';
import {WebViewMapHost} from './WebViewMapHost';

jest.mock('react-native-webview', () => {
  const {Component} = require('react');
  return {
    WebView: class extends Component {
      postMessage = jest.fn();
      render() {
        return null;
      }
    },
  };
});

function renderHost() {
  const ref = createRef<MapHostHandle>();
  const onMessage = jest.fn();
  render(
    <WebViewMapHost
      ref={ref}
      html="<p>map</p>"
      accessibilityLabel="Map"
      onMessage={onMessage}
    />,
  );
  return {ref, onMessage};
}

function getWebView() {
  return screen.UNSAFE_getByType(WebView).instance;
}

describe('WebViewMapHost', () => {
  it('identifies the app in the User-Agent', () => {
    renderHost();

    expect(getWebView().props.userAgent).toMatch(
      /^Cachette\/[\d.]+ \(\+https:\/\/\S+\)$/,
    );
  });

  it('gives the page an HTTPS origin, which the HTTP cache requires', () => {
    renderHost();

    expect(getWebView().props.source).toEqual({
      html: '<p>map</p>',
      baseUrl: expect.stringMatching(/^https:\/\//),
    });
  });

  it('allows the load of its own page', () => {
    renderHost();
    const {source, onShouldStartLoadWithRequest} = getWebView().props;

    expect(onShouldStartLoadWithRequest({url: source.baseUrl})).toBe(true);
  });

  it.each(['https://other.example/', 'tel:123', 'about:blank'])(
    'refuses to navigate to %s',
    url => {
      renderHost();

      expect(getWebView().props.onShouldStartLoadWithRequest({url})).toBe(
        false,
      );
    },
  );

  it('switches off the fraudulent website lookup', () => {
    renderHost();

    expect(getWebView().props.fraudulentWebsiteWarningEnabled).toBe(false);
  });

  it('passes a message from the page to the app', () => {
    const {onMessage} = renderHost();

    getWebView().props.onMessage({nativeEvent: {data: '{"type":"ready"}'}});

    expect(onMessage).toHaveBeenCalledWith('{"type":"ready"}');
  });

  it('passes a message from the app to the page', () => {
    const {ref} = renderHost();

    ref.current.postMessage('{"type":"retry"}');

    expect(getWebView().postMessage).toHaveBeenCalledWith('{"type":"retry"}');
  });

  it.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])(
    'sends messages to a new WebView after %s',
    eventName => {
      const {ref} = renderHost();
      const terminatedWebView = getWebView();

      act(() => terminatedWebView.props[eventName]());
      ref.current.postMessage('{"type":"retry"}');

      expect(terminatedWebView.postMessage).not.toHaveBeenCalled();
      expect(getWebView().postMessage).toHaveBeenCalledTimes(1);
    },
  );
});
