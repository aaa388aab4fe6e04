import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';

import { useColors } from '../../theme/ThemeContext';

const MAX_CORNER_RADIUS = 5;
const MIN_BAR_HEIGHT = 2;
const UNSELECTED_OPACITY = 0.5;

interface RoundedBarProps {
  barWidth: number;
  selectedIndex: number;
  // Victory supplies the remaining props: the bar's index, center, end and baseline.
  index?: number;
  x?: number;
  y?: number;
  y0?: number;
}

/** Replaces Victory's bar, whose rounded path contains NaN when the bar has no height. */
export function RoundedBar({
  barWidth,
  selectedIndex,
  index,
  x = 0,
  y = 0,
  y0 = 0,
}: RoundedBarProps): ReactElement {
  const colors = useColors();
  const isEmpty = y === y0;
  const height = Math.max(Math.abs(y0 - y), MIN_BAR_HEIGHT);
  return (
    <Rect
      x={x - barWidth / 2}
      y={y > y0 ? y0 : y0 - height}
      width={barWidth}
      height={height}
      rx={Math.min(barWidth / 3, MAX_CORNER_RADIUS)}
      fill={isEmpty ? colors.outlineStrong : colors.accent}
      opacity={isEmpty || index === selectedIndex ? 1 : UNSELECTED_OPACITY}
    />
  );
}
