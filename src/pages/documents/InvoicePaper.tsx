import { RenderHTML } from '@native-html/render';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { radii, shadows } from '../../theme/metrics';

// About 100 lines. A longer invoice would mount thousands of views, so only the WebView shows it.
const MAX_HTML_LENGTH = 100_000;
const IGNORED_TAGS = ['a', 'img', 'meta', 'style', 'title'];

export function InvoicePaper({ html }: { html: string }): ReactElement | null {
  const { width, onLayout } = useMeasuredWidth();
  if (html.length > MAX_HTML_LENGTH) {
    return null;
  }
  return (
    <View onLayout={onLayout} style={styles.paper}>
      <RenderHTML source={{ html }} contentWidth={width} ignoredDomTags={IGNORED_TAGS} />
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { overflow: 'hidden', borderRadius: radii.label, boxShadow: shadows.raised },
});
