import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';

export function EventsScreen(): ReactElement {
  return <Screen title="Events" />;
}
