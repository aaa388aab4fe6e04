import { useEffect, useState } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { TableLayout } from './tableLayout';
import { TRANSITION_DURATION_MS } from '../../../theme/metrics';

const ACTIVATION_DISTANCE = 12;
const VELOCITY_PROJECTION_SECONDS = 0.2;
const TIMING = { duration: TRANSITION_DURATION_MS };

export interface ColumnPager {
  pageIndex: number;
  setPageIndex: (pageIndex: number) => void;
  gesture: PanGesture;
  /** Shifts the paged columns. The header and all rows share it, so they move together. */
  slideStyle: AnimatedStyle<ViewStyle>;
}

export function useColumnPager({ pages, pageWidth }: TableLayout): ColumnPager {
  const [requestedIndex, setPageIndex] = useState(0);
  const lastIndex = pages.length - 1;
  const pageIndex = Math.min(requestedIndex, lastIndex);
  // The scroll position, in pages.
  const position = useSharedValue(0);
  const slideStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [{ translateX: -position.get() * pageWidth }],
  }));
  useEffect(() => position.set(withTiming(pageIndex, TIMING)), [pageIndex, position]);

  const gesture = Gesture.Pan()
    .enabled(lastIndex > 0)
    // On the first page a swipe to the right is left to the back gesture of iOS.
    .activeOffsetX(
      pageIndex === 0 ? -ACTIVATION_DISTANCE : [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    )
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      position.set(clamp(pageIndex - translationX / pageWidth, 0, lastIndex));
    })
    .onEnd(({ translationX, velocityX }) => {
      const projectedDistance = translationX + velocityX * VELOCITY_PROJECTION_SECONDS;
      const step = clamp(Math.round(projectedDistance / pageWidth), -1, 1);
      const targetIndex = clamp(pageIndex - step, 0, lastIndex);
      position.set(withTiming(targetIndex, TIMING));
      scheduleOnRN(setPageIndex, targetIndex);
    });

  return { pageIndex, setPageIndex, gesture, slideStyle };
}
