import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TillContact } from '../../api/generated';
import { Notice } from '../../components/Notice';
import { usePermission } from '../../hooks/usePermissions';
import { AlertIcon } from '../../theme/icons';

export function SilentTillNotice({ tills }: { tills: TillContact[] }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const livePermission = usePermission('live.view');
  const [firstTill] = tills;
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
      onPress={
        livePermission &&
        (() => navigation.navigate('Main', { screen: 'Live', params: { screen: 'Tills' } }))
      }
    />
  );
}
