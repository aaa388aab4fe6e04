import type { StaticScreenProps } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';

import { ReceiptDetail } from './ReceiptDetail';

export type ReceiptDetailParams = ComponentProps<typeof ReceiptDetail>;

export function ReceiptDetailScreen({
  route,
}: StaticScreenProps<ReceiptDetailParams>): ReactElement {
  return <ReceiptDetail {...route.params} />;
}
