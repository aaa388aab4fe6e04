import type { ReactElement } from 'react';

import { AuthNavigator } from './AuthNavigator';
import { RootNavigator } from './RootNavigator';
import { useGetAccountQuery, useListPermissionsQuery } from '../api/generated';
import { BusinessContext } from '../hooks/useBusiness';
import { BusinessPickerScreen } from '../pages/auth/BusinessPickerScreen';
import { SessionLoadingScreen } from '../pages/auth/SessionLoadingScreen';
import { useAppSelector } from '../redux/hooks';
import { selectBusiness } from '../redux/sessionSlice';

/** Selects the navigator from the session state, so sign-in and sign-out never navigate. */
export function SessionRouter(): ReactElement {
  const { tokens, account, permissions } = useAppSelector((state) => state.session);
  const business = useAppSelector(selectBusiness);
  const accountQuery = useGetAccountQuery(undefined, { skip: !tokens });
  const permissionsQuery = useListPermissionsQuery(undefined, { skip: !business });

  if (!tokens) {
    return <AuthNavigator />;
  }
  if (!account) {
    return <SessionLoadingScreen query={accountQuery} />;
  }
  if (!business) {
    return <BusinessPickerScreen />;
  }
  if (!permissions) {
    return <SessionLoadingScreen query={permissionsQuery} />;
  }
  return (
    <BusinessContext key={business.id} value={business}>
      <RootNavigator />
    </BusinessContext>
  );
}
