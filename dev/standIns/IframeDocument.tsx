import type { ReactElement } from 'react';

import type { HtmlDocumentViewProps } from '../../src/services/nativeViews';

export function IframeDocument({ title, html }: HtmlDocumentViewProps): ReactElement {
  return <iframe title={title} sandbox="" srcDoc={html} style={{ flex: 1, border: 0 }} />;
}
