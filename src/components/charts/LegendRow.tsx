import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../theme/metrics';
import { AppText } from '../AppText';
import { Row } from '../layout/Stack';

interface LegendRowProps {
  color: string;
  label: string;
  caption?: string;
  formattedValue: string;
}

export function LegendRow({ color, label, caption, formattedValue }: LegendRowProps): ReactElement {
  return (
    <Row accessible aria-label={`${label}: ${formattedValue}`}>
      <View style={[styles.swatch, { backgroundColor: color }]} />
      <AppText style={styles.label}>
        {label}{' '}
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
      </AppText>
      <AppText weight="semibold" isTabular>
        {formattedValue}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  swatch: { width: spacing.sm, height: spacing.sm, borderRadius: radii.full },
  label: { flexGrow: 1, flexShrink: 1 },
});
