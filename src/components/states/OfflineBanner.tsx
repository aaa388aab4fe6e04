import minBy from 'lodash/minBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { useIsOffline } from '../../hooks/useIsOffline';
import { OfflineIcon } from '../../theme/icons';
import { spacing } from '../../theme/metrics';
import { Notice } from '../Notice';
import type { DataFreshness } from './dataFreshness';

export function OfflineBanner({ entries }: { entries: DataFreshness[] }): ReactElement | null {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormatters();
  const isOffline = useIsOffline();
  if (!isOffline && !entries.some((entry) => entry.hasServerError)) {
    return null;
  }
  const oldestEntry = minBy(entries, (entry) => entry.fetchedAt);
  const message = oldestEntry
    ? t(isOffline ? 'errors.offlineBanner' : 'errors.serverBanner', {
        time: formatRecentTime(oldestEntry.fetchedAt),
      })
    : t('errors.offlineBannerWithoutData');
  return (
    <View style={styles.banner}>
      <Notice tone="warning" icon={OfflineIcon} message={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
});
