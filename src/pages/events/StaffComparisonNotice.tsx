import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AuditEventDetail } from '../../api/generated';
import { Notice } from '../../components/Notice';
import { formatNumber } from '../../domain/numbers';
import { AlertIcon, StaffIcon } from '../../theme/icons';

/** States how often the actor has events of this type, and opens those events. */
export function StaffComparisonNotice({ event }: { event: AuditEventDetail }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { staffComparison: rate, actor: name, staffId, branchId, branchName, type } = event;
  // Events can arrive before their receipts, which would read as "2 of 0 receipts".
  if (!rate || rate.affectedReceiptCount > rate.receiptCount) {
    return null;
  }
  const colleagueRate = t('events.detail.colleagueRate', {
    affected: formatNumber(rate.colleagueAffectedReceiptCount),
    total: formatNumber(rate.colleagueReceiptCount),
  });
  return (
    <Notice
      tone={rate.isHighlighted ? 'warning' : 'neutral'}
      icon={rate.isHighlighted ? AlertIcon : StaffIcon}
      message={t(`events.detail.ownRate.${type}`, {
        name,
        affected: formatNumber(rate.affectedReceiptCount),
        receipts: t('live.receipt.count', { count: rate.receiptCount }),
      })}
      detail={rate.colleagueReceiptCount > 0 ? colleagueRate : undefined}
      onPress={() =>
        navigation.navigate('StaffEvents', {
          staffId,
          name,
          branchId,
          branchName,
          initialType: type,
        })
      }
    />
  );
}
