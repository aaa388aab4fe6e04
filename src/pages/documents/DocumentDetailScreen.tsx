import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';

export type DocumentDetailParams = { documentId: string };

export function DocumentDetailScreen(): ReactElement {
  return <Screen title="DocumentDetail" />;
}
