import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/errors';
import { type SessionItem, useRevokeSessionMutation } from '../../api/generated';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/lists/ListRow';
import { ConfirmDialog } from '../../components/sheets/ConfirmDialog';
import { TextLink } from '../../components/TextLink';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOffline } from '../../hooks/useIsOffline';
import { showErrorToast, showSuccessToast } from '../../services/feedback';
import { DeviceIcon } from '../../theme/icons';

export function DeviceRow({ session }: { session: SessionItem }): ReactElement {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const isOffline = useIsOffline();
  const dialog = useDisclosure();
  const [revokeSession, { isLoading }] = useRevokeSessionMutation();
  const device = session.deviceName ?? t('settings.devices.unknownDevice');

  async function signOutDevice(): Promise<void> {
    const { error } = await revokeSession({ id: session.id });
    dialog.close();
    if (error) {
      showErrorToast(getErrorMessage(error));
    } else {
      showSuccessToast(t('settings.devices.signedOut', { device }));
    }
  }

  if (session.isCurrent) {
    return (
      <ListRow
        leading={<IconTile icon={DeviceIcon} tone="success" />}
        title={device}
        subtitle={t('settings.devices.thisDevice')}
      />
    );
  }
  return (
    <>
      <ListRow
        leading={<IconTile icon={DeviceIcon} tone="neutral" />}
        title={device}
        subtitle={t('settings.devices.lastActive', {
          time: formatDayAndTime(session.lastActiveAt),
        })}
        trailing={
          <TextLink
            label={t('common.signOut')}
            accessibilityLabel={t('settings.devices.signOutDevice', { device })}
            isDisabled={isOffline}
            onPress={dialog.open}
          />
        }
      />
      {dialog.isOpen && (
        <ConfirmDialog
          title={t('settings.signOutTitle')}
          message={t('settings.devices.confirmMessage', { device })}
          confirmLabel={t('common.signOut')}
          isDestructive
          isLoading={isLoading}
          onConfirm={signOutDevice}
          onCancel={dialog.close}
        />
      )}
    </>
  );
}
