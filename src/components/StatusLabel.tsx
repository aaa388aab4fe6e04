import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { type Tone, tones } from '../theme/colors';
import { radii, spacing } from '../theme/metrics';
import { useColors } from '../theme/ThemeContext';

interface StatusLabelProps {
  label: string;
  tone: Tone;
  accessibilityLabel?: string;
}

export function StatusLabel({ label, tone, accessibilityLabel }: StatusLabelProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.label, { backgroundColor: colors[background] }]}>
      <AppText
        variant="caption"
        weight="semibold"
        color={foreground}
        aria-label={accessibilityLabel}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.label,
  },
});
