import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';

export function PriceUpdateScreen(): ReactElement {
  return <Screen title="PriceUpdate" />;
}
