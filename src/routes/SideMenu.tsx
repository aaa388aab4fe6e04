import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDestinations } from './destinations';
import { MenuItem, type MenuProps } from './MenuItem';
import { AppText } from '../components/AppText';
import { Row } from '../components/layout/Stack';
import { Logo } from '../components/Logo';
import { radii, sizes, spacing } from '../theme/metrics';
import { createStylesHook } from '../theme/ThemeContext';

const EXPANDED_MIN_WINDOW_WIDTH = 900;

export function SideMenu({ destinations, ...selectionProps }: MenuProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isExpanded = useWindowDimensions().width >= EXPANDED_MIN_WINDOW_WIDTH;
  const [firstTool] = useDestinations().tools;
  const frameStyle = {
    width: isExpanded ? sizes.sideMenu : sizes.iconRail,
    marginTop: insets.top + spacing.lg,
    marginBottom: insets.bottom + spacing.lg,
    marginLeft: insets.left + spacing.lg,
  };
  return (
    <View role="navigation" style={[styles.menu, frameStyle]}>
      <Row gap="md" style={styles.brand}>
        <Logo size={spacing.xxl} />
        {isExpanded && (
          <AppText variant="heading" color="onDark">
            {t('common.appName')}
          </AppText>
        )}
      </Row>
      <ScrollView role="tablist" contentContainerStyle={styles.items}>
        {destinations.map((destination) => (
          <MenuItem
            key={destination.name}
            {...selectionProps}
            destination={destination}
            labelPosition={isExpanded ? 'beside' : 'hidden'}
            style={[
              styles.item,
              destination === firstTool && styles.firstTool,
              destination.name === 'Settings' && styles.settings,
            ]}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  menu: { borderRadius: radii.sheet, backgroundColor: colors.navigationBackground },
  brand: { padding: spacing.lg + spacing.xs, paddingBottom: spacing.md },
  items: { flexGrow: 1, gap: spacing.xs, padding: spacing.md },
  item: { minHeight: sizes.touchTarget + spacing.xxs, borderRadius: radii.input },
  firstTool: { marginTop: spacing.lg },
  settings: { marginTop: 'auto' },
}));
