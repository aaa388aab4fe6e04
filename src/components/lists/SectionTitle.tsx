import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/metrics';
import { AppText } from '../AppText';

export function SectionTitle({ title }: { title: string }): ReactElement {
  return (
    <AppText
      role="heading"
      variant="secondary"
      weight="semibold"
      color="textSecondary"
      style={styles.title}
    >
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({ title: { padding: spacing.xs, paddingBottom: spacing.sm } });
