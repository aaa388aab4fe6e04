import { createContext, use } from 'react';

import type { BusinessItem } from '../api/generated';

export const BusinessContext = createContext<BusinessItem | null>(null);

export function useBusiness(): BusinessItem {
  const business = use(BusinessContext);
  if (!business) {
    throw new Error('useBusiness was called outside BusinessContext');
  }
  return business;
}
