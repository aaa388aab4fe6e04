import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { playSelectionHaptic } from '../../services/feedback';
import { radii, shadows, sizes, spacing } from '../../theme/metrics';
import { createStylesHook } from '../../theme/ThemeContext';
import { AppText } from '../AppText';
import { ScalePressable } from '../ScalePressable';
import type { Option } from '../sheets/OptionSheet';

interface SegmentedControlProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.control, style]}>
      <View style={styles.track} />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <ScalePressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="secondary"
                weight="semibold"
                color={isSelected ? 'textPrimary' : 'textSecondary'}
                align="center"
                fitsOneLine
              >
                {option.label}
              </AppText>
            </View>
          </ScalePressable>
        );
      })}
    </View>
  );
}

const TRACK_INSET = (sizes.touchTarget - sizes.chip) / 2;

const useStyles = createStylesHook((colors) => ({
  control: { flexDirection: 'row', minHeight: sizes.touchTarget, paddingHorizontal: TRACK_INSET },
  track: {
    position: 'absolute',
    top: TRACK_INSET,
    bottom: TRACK_INSET,
    left: 0,
    right: 0,
    borderRadius: radii.chip,
    backgroundColor: colors.surfaceVariant,
  },
  touchTarget: { flex: 1, paddingVertical: TRACK_INSET * 2 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.segment,
  },
  selected: { backgroundColor: colors.surfaceSelected, boxShadow: shadows.raised },
}));
