import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';

export type DocumentsParams = { showPending: true } | undefined;

export function DocumentsScreen(): ReactElement {
  return <Screen title="Documents" />;
}
