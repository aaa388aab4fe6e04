import type { PropsWithChildren, ReactElement } from 'react';
import { G } from 'react-native-svg';

/** Replaces Victory's group, which clips strokes at the edge of the plot. */
export function ChartGroup({ children }: PropsWithChildren): ReactElement {
  return <G>{children}</G>;
}
