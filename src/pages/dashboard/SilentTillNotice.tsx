import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDashboardFilters } from './useDashboardFilters';
import type { TillContact } from '../../api/generated';
import { Notice } from '../../components/Notice';
import { usePermission } from '../../hooks/usePermissions';
import { AlertIcon } from '../../theme/icons';

export function SilentTillNotice({ tills }: { tills: TillContact[] }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const livePermission = usePermission('live.view');
  const { branchId, changeFilters } = useDashboardFilters();
  const [firstTill] = tills;

  function openTills(): void {
    // Live applies the branch filter, which the branch comparison ignores.
    if (tills.some((till) => till.branchId !== branchId)) {
      changeFilters({ branchId: null });
    }
    navigation.navigate('Main', { screen: 'Live', params: { screen: 'Tills' } });
  }

  if (!firstTill) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon={AlertIcon}
      message={t('dashboard.silentTills', {
        count: tills.length,
        till: firstTill.name,
        branch: firstTill.branchName,
      })}
      detail={t('dashboard.incompleteTotals')}
      onPress={livePermission && openTills}
    />
  );
}
