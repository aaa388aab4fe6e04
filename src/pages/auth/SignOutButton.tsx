import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useSignOut } from '../../hooks/useSignOut';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const { signOut, isSigningOut } = useSignOut();
  return (
    <Button variant="text" label={t('common.signOut')} isLoading={isSigningOut} onPress={signOut} />
  );
}
