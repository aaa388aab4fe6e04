import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ListRow } from '../../components/lists/ListRow';
import { ScalePressable } from '../../components/ScalePressable';
import { playSelectionHaptic } from '../../services/feedback';
import type { Icon } from '../../theme/icons';
import { opacities, radii, shadows, spacing, TRANSITION_DURATION_MS } from '../../theme/metrics';
import { createStylesHook } from '../../theme/ThemeContext';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  icon: Icon;
  title: string;
  subtitle?: string;
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => unknown;
}

/** The whole row is the switch, so it has one label and a full-width touch target. */
export function SwitchRow({
  isOn,
  isDisabled,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: TRANSITION_DURATION_MS }) },
    ],
  }));
  return (
    <ScalePressable
      role="switch"
      aria-label={rowProps.title}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => {
        playSelectionHaptic();
        onChange(!isOn);
      }}
    >
      <ListRow
        {...rowProps}
        trailing={
          <View style={[styles.track, isOn && styles.activeTrack, isDisabled && styles.disabled]}>
            <Animated.View style={[styles.thumb, thumbStyle]} />
          </View>
        }
      />
    </ScalePressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * spacing.xxs,
    padding: spacing.xxs,
    borderRadius: radii.full,
    backgroundColor: colors.outlineStrong,
  },
  activeTrack: { backgroundColor: colors.accent },
  disabled: { opacity: opacities.disabled },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.onDark,
    boxShadow: shadows.raised,
  },
}));
