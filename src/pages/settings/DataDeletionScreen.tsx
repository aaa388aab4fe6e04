import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';

export function DataDeletionScreen(): ReactElement {
  return <Screen title="DataDeletion" />;
}
