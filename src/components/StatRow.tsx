import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Row } from './layout/Stack';

export interface Stat {
  label: string;
  value: string;
}

/** Labelled figures side by side. They wrap instead of being truncated. */
export function StatRow({ stats }: { stats: Stat[] }): ReactElement {
  return (
    <Row gap="md" wraps>
      {stats.map(({ label, value }) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.stat}>
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
          <AppText variant="heading">{value}</AppText>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ stat: { flexGrow: 1, maxWidth: '100%' } });
