import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';

export type LiveParams = { screen: 'Tables' | 'Tills' } | undefined;

export function LiveScreen(): ReactElement {
  return <Screen title="Live" />;
}
