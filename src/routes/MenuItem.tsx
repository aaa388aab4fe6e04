import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Destination } from './destinations';
import { AppText } from '../components/AppText';
import { ScalePressable } from '../components/ScalePressable';
import { sizes, spacing } from '../theme/metrics';
import { createStylesHook, useColors } from '../theme/ThemeContext';

export interface MenuProps {
  destinations: Destination[];
  selectedName: string | undefined;
  onSelect: (name: Destination['name']) => void;
}

interface MenuItemProps extends Omit<MenuProps, 'destinations'> {
  destination: Destination;
  labelPosition: 'below' | 'beside' | 'hidden';
  style: StyleProp<ViewStyle>;
}

export function MenuItem({
  destination: { name, icon: ItemIcon },
  selectedName,
  onSelect,
  labelPosition,
  style,
}: MenuItemProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const isSelected = name === selectedName;
  const color = isSelected ? 'onDark' : 'navigationText';
  const label = t(`navigation.${name}`);
  return (
    <ScalePressable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onSelect(name)}
      style={[
        labelPosition === 'beside' ? styles.row : styles.column,
        isSelected && styles.selected,
        style,
      ]}
    >
      <ItemIcon
        size={sizes.icon + spacing.xxs}
        color={colors[color]}
        variant={isSelected ? 'Bold' : 'Linear'}
      />
      {labelPosition !== 'hidden' && (
        <AppText
          variant={labelPosition === 'below' ? 'micro' : 'body'}
          weight={isSelected ? 'semibold' : 'medium'}
          color={color}
          maxFontSizeMultiplier={1.2}
          fitsOneLine
        >
          {label}
        </AppText>
      )}
    </ScalePressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  column: { alignItems: 'center', justifyContent: 'center', gap: spacing.xxs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
  },
  selected: { backgroundColor: colors.navigationSelected },
}));
