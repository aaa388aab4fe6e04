import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';

export type InvoiceViewParams = { documentId: string };

export function InvoiceViewScreen(): ReactElement {
  return <Screen title="InvoiceView" />;
}
