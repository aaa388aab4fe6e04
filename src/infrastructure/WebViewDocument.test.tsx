import { render } from '@testing-library/react-native';
import { WebView, type WebViewProps } from 'react-native-webview';
import type { ShouldStartLoadRequest } from 'react-native-webview/lib/WebViewTypes';

import { WebViewDocument } from './WebViewDocument';

jest.mock('react-native-webview', () => ({ WebView: jest.fn(() => null) }));

function renderWebView() {
  render(<WebViewDocument title="Invoice" html="<p>Invoice</p>" />);
  return jest.mocked(WebView).mock.lastCall?.[0] as WebViewProps;
}

it('runs no script', () => {
  expect(renderWebView().javaScriptEnabled).toBe(false);
});

it.each([
  ['about:blank', true],
  ['https://example.com', false],
])('answers a navigation to %s with %s', (url, expected) => {
  expect(renderWebView().onShouldStartLoadWithRequest?.({ url } as ShouldStartLoadRequest)).toBe(
    expected,
  );
});
