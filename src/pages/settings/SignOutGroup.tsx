import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { ConfirmDialog } from '../../components/sheets/ConfirmDialog';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useSignOut } from '../../hooks/useSignOut';
import { SignOutIcon } from '../../theme/icons';

export function SignOutGroup(): ReactElement {
  const { t } = useTranslation();
  const dialog = useDisclosure();
  const { signOut, isSigningOut } = useSignOut();
  return (
    <>
      <ListGroup>
        <ListRow
          icon={SignOutIcon}
          color="error"
          title={t('common.signOut')}
          onPress={dialog.open}
        />
      </ListGroup>
      {dialog.isOpen && (
        <ConfirmDialog
          title={t('settings.signOutTitle')}
          message={t('settings.signOutMessage')}
          confirmLabel={t('common.signOut')}
          isDestructive
          isLoading={isSigningOut}
          onConfirm={signOut}
          onCancel={dialog.close}
        />
      )}
    </>
  );
}
