import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';

export type MessagesParams = { staffId: string } | undefined;

export function MessagesScreen(): ReactElement {
  return <Screen title="Messages" />;
}
