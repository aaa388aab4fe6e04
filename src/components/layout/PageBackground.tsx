import { type PropsWithChildren, type ReactElement, useId } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Defs, RadialGradient, Rect, Stop, Svg } from 'react-native-svg';

import { createStylesHook, useColors } from '../../theme/ThemeContext';

const GRADIENT_HEIGHT = 340;
const GRADIENT_OPACITY = 0.42;

/** The page color with the header gradient. Keeps `children` inside the top and side safe areas. */
export function PageBackground({ children }: PropsWithChildren): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const gradientId = useId();
  return (
    <View style={[styles.page, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={styles.gradient}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
          <Defs>
            <RadialGradient id={gradientId} cx={100} cy={0} r={100} gradientUnits="userSpaceOnUse">
              <Stop offset={0} stopColor={colors.headerGradient} stopOpacity={GRADIENT_OPACITY} />
              <Stop offset={1} stopColor={colors.headerGradient} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Rect width={100} height={100} fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  page: { flex: 1, backgroundColor: colors.background },
  gradient: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: GRADIENT_HEIGHT,
    pointerEvents: 'none',
  },
}));
