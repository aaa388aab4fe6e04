import { useCallback } from 'react';

import { getErrorMessage } from '../../api/errors';
import { type BusinessItem, useSelectBusinessMutation } from '../../api/generated';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { businessSelected } from '../../redux/sessionSlice';

export interface BusinessSelection {
  businesses: BusinessItem[];
  /** The business whose request is in flight. */
  pendingId: string | undefined;
  errorMessage: string | undefined;
  selectBusiness: (businessId: string) => Promise<void>;
}

export function useBusinessSelection(): BusinessSelection {
  const dispatch = useAppDispatch();
  const account = useAppSelector((state) => state.session.account);
  const [requestTokens, { error, isLoading, originalArgs }] = useSelectBusinessMutation();

  const selectBusiness = useCallback(
    async (businessId: string) => {
      const { data } = await requestTokens({ selectBusinessRequest: { businessId } });
      if (data) {
        dispatch(businessSelected(data));
      }
    },
    [dispatch, requestTokens],
  );

  return {
    businesses: account?.businesses ?? [],
    pendingId: isLoading ? originalArgs?.selectBusinessRequest.businessId : undefined,
    errorMessage: error && getErrorMessage(error),
    selectBusiness,
  };
}
