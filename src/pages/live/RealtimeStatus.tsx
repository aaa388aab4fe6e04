import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Row } from '../../components/layout/Stack';
import type { RealtimeMode } from '../../redux/connectionSlice';
import { useAppSelector } from '../../redux/hooks';
import type { ColorName } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { useColors } from '../../theme/ThemeContext';

const MODE_COLORS: Record<RealtimeMode | 'offline', ColorName> = {
  connecting: 'textSecondary',
  connected: 'success',
  polling: 'warning',
  offline: 'textSecondary',
};

export function RealtimeStatus(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const mode = useAppSelector(({ connection }) =>
    connection.isOffline ? 'offline' : connection.realtimeMode,
  );
  return (
    <Row gap="xs">
      <View style={[styles.dot, { backgroundColor: colors[MODE_COLORS[mode]] }]} />
      <AppText variant="secondary" color="textSecondary" style={styles.label}>
        {t(`live.modes.${mode}`)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  dot: {
    width: spacing.sm,
    aspectRatio: 1,
    marginHorizontal: spacing.xxs,
    borderRadius: radii.full,
  },
  label: { flexShrink: 1 },
});
