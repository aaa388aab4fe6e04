import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Row } from './layout/Stack';

interface DetailRowProps {
  label: string;
  value: string;
  isTotal?: boolean;
}

export function DetailRow({ label, value, isTotal }: DetailRowProps): ReactElement {
  const variant = isTotal ? 'heading' : 'body';
  return (
    <Row accessible aria-label={`${label}: ${value}`} gap="lg" style={styles.row}>
      <AppText
        variant={variant}
        color={isTotal ? 'textPrimary' : 'textSecondary'}
        style={styles.label}
      >
        {label}
      </AppText>
      <AppText
        variant={variant}
        weight={isTotal ? 'bold' : 'semibold'}
        align="right"
        style={styles.value}
      >
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  label: { maxWidth: '55%' },
  value: { flex: 1 },
});
