import type { ReactElement } from 'react';
import { Path, type PathProps } from 'react-native-svg';

interface ChartPathProps {
  d?: string;
  transform?: string;
  style?: PathProps;
}

/** Replaces Victory's path primitive, which forwards props that react-native-svg does not know. */
export function ChartPath({ d, transform, style = {} }: ChartPathProps): ReactElement {
  const { fill, opacity, stroke, strokeWidth, strokeDasharray } = style;
  return (
    <Path
      d={d}
      transform={transform}
      strokeLinecap="round"
      strokeLinejoin="round"
      {...{ fill, opacity, stroke, strokeWidth, strokeDasharray }}
    />
  );
}
