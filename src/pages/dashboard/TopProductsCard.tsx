import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TopProductList } from './TopProductList';
import type { SalesSummary } from '../../api/generated';
import { Card } from '../../components/Card';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import { TextLink } from '../../components/TextLink';
import { useDisclosure } from '../../hooks/useDisclosure';

const CARD_PRODUCT_COUNT = 5;
const SHEET_PRODUCT_COUNT = 30;

export function TopProductsCard({ summary }: { summary: SalesSummary }): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const seeAllButton = <TextLink label={t('dashboard.seeAll')} onPress={sheet.open} />;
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
