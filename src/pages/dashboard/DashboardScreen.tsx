import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { BackToTodayChip } from './BackToTodayChip';
import { BranchesTab } from './BranchesTab';
import { OverviewFilters } from './OverviewFilters';
import { OverviewTab } from './OverviewTab';
import { useRefreshOnNewDay } from './useSalesQueries';
import { WideDashboard } from './WideDashboard';
import { Screen } from '../../components/layout/Screen';
import { Row } from '../../components/layout/Stack';
import { SubTabs } from '../../components/layout/SubTabs';
import { useBusiness } from '../../hooks/useBusiness';
import { useIsTablet } from '../../hooks/useIsTablet';

const TWO_COLUMN_MIN_WINDOW_WIDTH = 800;

export function DashboardScreen(): ReactElement {
  const { t } = useTranslation();
  const business = useBusiness();
  const { width } = useWindowDimensions();
  const isWide = useIsTablet() && width >= TWO_COLUMN_MIN_WINDOW_WIDTH;
  useRefreshOnNewDay();
  return (
    <Screen
      title={t('navigation.Dashboard')}
      subtitle={business.name}
      actions={
        <>
          <BackToTodayChip />
          {isWide && (
            <Row style={styles.filters}>
              <OverviewFilters />
            </Row>
          )}
        </>
      }
    >
      {isWide ? (
        <WideDashboard />
      ) : (
        <SubTabs
          tabs={[
            { name: 'Overview', title: t('dashboard.overview'), content: <OverviewTab /> },
            { name: 'Branches', title: t('dashboard.branches'), content: <BranchesTab /> },
          ]}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ filters: { width: 360 } });
