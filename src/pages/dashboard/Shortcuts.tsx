import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { api } from '../../api/generated';
import { useCachedQuery } from '../../api/useCachedQuery';
import { AppText } from '../../components/AppText';
import { CountBadge } from '../../components/CountBadge';
import { IconTile } from '../../components/IconTile';
import { ScalePressable } from '../../components/ScalePressable';
import { usePermissionCheck } from '../../hooks/usePermissions';
import { CheckIcon, type Icon, MessageIcon, ScanIcon } from '../../theme/icons';
import { radii, spacing } from '../../theme/metrics';
import { createStylesHook } from '../../theme/ThemeContext';

interface ShortcutProps {
  icon: Icon;
  label: string;
  count?: number;
  onPress: () => void;
}

function Shortcut({ icon, label, count = 0, onPress }: ShortcutProps): ReactElement {
  const styles = useStyles();
  return (
    <ScalePressable
      aria-label={count > 0 ? `${label}: ${count}` : label}
      onPress={onPress}
      style={styles.shortcut}
    >
      <View style={styles.badgeAnchor}>
        <IconTile icon={icon} />
        <CountBadge count={count} />
      </View>
      <AppText variant="secondary" weight="semibold" align="center">
        {label}
      </AppText>
    </ScalePressable>
  );
}

export function Shortcuts(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const hasPermission = usePermissionCheck();
  const canEditPrices = hasPermission('price.edit');
  const canSendMessages = hasPermission('message.send');
  const canApprove = hasPermission('doc.view') && hasPermission('doc.approve');
  const pendingQuery = useCachedQuery(
    api.endpoints.countPendingDocuments,
    {},
    { skip: !canApprove },
  );
  if (!canEditPrices && !canSendMessages && !canApprove) {
    return null;
  }
  return (
    <View style={styles.row}>
      {canEditPrices && (
        <Shortcut
          icon={ScanIcon}
          label={t('navigation.PriceUpdate')}
          onPress={() => navigation.navigate('PriceUpdate')}
        />
      )}
      {canSendMessages && (
        <Shortcut
          icon={MessageIcon}
          label={t('dashboard.messageStaff')}
          onPress={() => navigation.navigate('Messages')}
        />
      )}
      {canApprove && (
        <Shortcut
          icon={CheckIcon}
          label={t('dashboard.toApprove')}
          count={pendingQuery.data?.count}
          onPress={() =>
            navigation.navigate('Main', {
              screen: 'Documents',
              params: { screen: 'supplier_invoice', params: { status: 'pending_approval' } },
            })
          }
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  shortcut: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  badgeAnchor: { paddingTop: spacing.xxs, paddingHorizontal: spacing.xs },
}));
