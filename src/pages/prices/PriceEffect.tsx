import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProductItem } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { ChangeLabel } from '../../components/ChangeLabel';
import { Row } from '../../components/layout/Stack';
import { formatPercent } from '../../domain/numbers';
import { calculateMarginPercent, calculatePriceChangePercent } from '../../domain/prices';

interface PriceEffectProps {
  product: ProductItem;
  newPrice: string | undefined;
}

/** The change in percent, and the margin before and after. */
export function PriceEffect({ product, newPrice }: PriceEffectProps): ReactElement {
  const { t } = useTranslation();
  const margins = compact([product.price, newPrice]).map((price) =>
    formatPercent(calculateMarginPercent(price, product)),
  );
  return (
    <Row wraps>
      <ChangeLabel
        tone={newPrice ? 'primary' : 'neutral'}
        percent={newPrice ? calculatePriceChangePercent(product.price, newPrice) : null}
      />
      {product.cost !== null && (
        <AppText variant="secondary" color="textSecondary">
          {t('prices.margin', { margin: margins.join(' → ') })}
        </AppText>
      )}
    </Row>
  );
}
