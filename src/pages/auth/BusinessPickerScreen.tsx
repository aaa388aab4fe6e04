import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthLayout } from './AuthLayout';
import { BusinessList } from './BusinessList';
import { SignOutButton } from './SignOutButton';
import { useBusinessSelection } from './useBusinessSelection';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/states/EmptyState';
import { useAppSelector } from '../../redux/hooks';
import { BusinessIcon } from '../../theme/icons';

export function BusinessPickerScreen(): ReactElement {
  const { t } = useTranslation();
  const selection = useBusinessSelection();
  const { businesses, selectBusiness } = selection;
  const lastBusinessId = useAppSelector((state) => state.preferences.lastBusinessId);
  const hasSessionExpired = useAppSelector((state) => state.session.hasExpired);

  // After an expired session the user continues in the business that they had chosen.
  const resumedId = businesses.find(({ id }) => hasSessionExpired && id === lastBusinessId)?.id;
  useEffect(() => {
    if (resumedId) {
      void selectBusiness(resumedId);
    }
  }, [resumedId, selectBusiness]);

  return (
    <AuthLayout title={t('auth.businessPicker.title')} tagline={t('auth.businessPicker.tagline')}>
      {businesses.length > 0 ? (
        <BusinessList
          selection={selection}
          highlight={{ businessId: lastBusinessId, label: t('auth.businessPicker.lastUsed') }}
        />
      ) : (
        <Card>
          <EmptyState
            icon={BusinessIcon}
            title={t('auth.businessPicker.emptyTitle')}
            message={t('auth.businessPicker.emptyMessage')}
          />
        </Card>
      )}
      <SignOutButton />
    </AuthLayout>
  );
}
