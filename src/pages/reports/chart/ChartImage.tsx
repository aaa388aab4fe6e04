import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

/** Presents a chart to screen readers as one image that `summary` describes. */
export function ChartImage({
  summary,
  children,
}: PropsWithChildren<{ summary: string }>): ReactElement {
  return (
    <View accessible role="img" aria-label={summary}>
      <View aria-hidden>{children}</View>
    </View>
  );
}
