import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { radii, spacing } from '../../theme/metrics';
import { createStylesHook } from '../../theme/ThemeContext';
import { AppText } from '../AppText';
import { Column, Row } from '../layout/Stack';

export interface BarListItem {
  key: string;
  label: string;
  value: number;
  formattedValue: string;
  accessory?: ReactNode;
}

/** Labelled horizontal bars, scaled to the largest magnitude. A negative value has a red bar. */
export function BarList({ items }: { items: BarListItem[] }): ReactElement {
  const styles = useStyles();
  const maxMagnitude = Math.max(...items.map((item) => Math.abs(item.value)));
  return (
    <Column gap="lg">
      {items.map(({ key, label, value, formattedValue, accessory }) => (
        <Column key={key} gap="sm" accessible>
          <Row isSpread wraps>
            <AppText style={styles.label}>{label}</AppText>
            <Row>
              {accessory}
              <AppText weight="semibold" isTabular>
                {formattedValue}
              </AppText>
            </Row>
          </Row>
          <View style={styles.track}>
            {value !== 0 && (
              <View
                style={[
                  styles.bar,
                  value < 0 && styles.negative,
                  { width: `${(Math.abs(value) / maxMagnitude) * 100}%` },
                ]}
              />
            )}
          </View>
        </Column>
      ))}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  label: { flex: 1, minWidth: '30%' },
  track: { height: spacing.sm, borderRadius: radii.full, backgroundColor: colors.surfaceVariant },
  bar: { flex: 1, borderRadius: radii.full, backgroundColor: colors.accent },
  negative: { backgroundColor: colors.error },
}));
