import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';

export type ReceiptDetailParams = { receiptId: string };

export function ReceiptDetailScreen(): ReactElement {
  return <Screen title="ReceiptDetail" />;
}
