import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../theme/metrics';
import { createStylesHook } from '../../theme/ThemeContext';

// Larger than any screen, so that the frame's shadow dims everything around it.
const DIMMING_SPREAD = 1400;

export function Viewfinder(): ReactElement {
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View style={styles.frame}>
        <View style={styles.aimLine} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  frame: {
    width: 280,
    height: 170,
    justifyContent: 'center',
    padding: spacing.xl,
    borderWidth: 3,
    borderColor: colors.onDark,
    borderRadius: radii.card,
    boxShadow: `0 0 0 ${DIMMING_SPREAD}px ${colors.backdrop}`,
  },
  aimLine: { height: spacing.xxs, borderRadius: radii.full, backgroundColor: colors.accent },
}));
