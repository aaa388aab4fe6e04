import type { ReactElement } from 'react';

import type { ReportCategory, ReportDef, ReportIcon } from '../../../api/generated';
import { IconTile } from '../../../components/IconTile';
import type { Tone } from '../../../theme/colors';
import {
  AlertIcon,
  BranchIcon,
  CalendarIcon,
  CardIcon,
  CategoryIcon,
  ChartIcon,
  ClockIcon,
  CustomersIcon,
  DiscountIcon,
  type Icon,
  PriceIcon,
  ProductIcon,
  ReceiptIcon,
  RefreshIcon,
  TrendUpIcon,
  TruckIcon,
} from '../../../theme/icons';

// Both tables are partial because a newer server can send values that this build does not know.
const ICONS: Partial<Record<ReportIcon, Icon>> = {
  box: ProductIcon,
  calendar: CalendarIcon,
  category: CategoryIcon,
  clock: ClockIcon,
  payment: CardIcon,
  people: CustomersIcon,
  percent: DiscountIcon,
  receipt: ReceiptIcon,
  repeat: RefreshIcon,
  shop: BranchIcon,
  tag: PriceIcon,
  trend: TrendUpIcon,
  truck: TruckIcon,
  warning: AlertIcon,
};

const TONES: Partial<Record<ReportCategory, Tone>> = {
  sales: 'primary',
  customer: 'info',
  product: 'success',
  branch: 'warning',
  inventory: 'info',
  profit_loss: 'success',
};

export function ReportTile({ report }: { report: ReportDef }): ReactElement {
  return <IconTile icon={ICONS[report.icon] ?? ChartIcon} tone={TONES[report.category]} />;
}
