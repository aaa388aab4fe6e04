import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TopProductList } from './TopProductList';
import type { SalesSummary } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ScalePressable } from '../../components/ScalePressable';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import { useDisclosure } from '../../hooks/useDisclosure';
import { spacing } from '../../theme/metrics';

const CARD_PRODUCT_COUNT = 5;
const SHEET_PRODUCT_COUNT = 30;

export function TopProductsCard({ summary }: { summary: SalesSummary }): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const seeAllButton = (
    <ScalePressable hitSlop={spacing.lg} onPress={sheet.open}>
      <AppText variant="secondary" weight="semibold" color="primaryText">
        {t('dashboard.seeAll')}
      </AppText>
    </ScalePressable>
  );
  return (
    <Card title={t('dashboard.topProducts')} accessory={seeAllButton}>
      <TopProductList summary={summary} limit={CARD_PRODUCT_COUNT} />
      {sheet.isOpen && (
        <BottomSheet
          title={t('dashboard.topProducts')}
          subtitle={t('dashboard.topProductLimit', { count: SHEET_PRODUCT_COUNT })}
          onClose={sheet.close}
        >
          <TopProductList summary={summary} limit={SHEET_PRODUCT_COUNT} />
        </BottomSheet>
      )}
    </Card>
  );
}
