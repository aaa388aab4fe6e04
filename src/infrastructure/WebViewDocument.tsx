import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';

import type { HtmlDocumentViewProps } from '../services/nativeViews';

// The WebView hands any origin outside this list to the system browser, so all origins are listed
// and `onShouldStartLoadWithRequest` blocks them instead.
const ALL_ORIGINS = ['*'];

export function WebViewDocument({ title, html }: HtmlDocumentViewProps): ReactElement {
  return (
    <WebView
      aria-label={title}
      source={{ html }}
      javaScriptEnabled={false}
      incognito
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
    />
  );
}
