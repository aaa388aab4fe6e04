import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { CameraDeniedCard } from './CameraDeniedCard';
import { PriceEditor } from './PriceEditor';
import { PriceHistory } from './PriceHistory';
import { ProductResults } from './ProductResults';
import { ScannerModal } from './ScannerModal';
import { usePriceChanges } from './usePriceChanges';
import { useProductLookup } from './useProductLookup';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SearchField } from '../../components/forms/SearchField';
import { Screen } from '../../components/layout/Screen';
import { ScrollPage } from '../../components/layout/ScrollPage';
import { Column, Row } from '../../components/layout/Stack';
import { EmptyState } from '../../components/states/EmptyState';
import { BarcodeIcon, PriceIcon, ScanIcon } from '../../theme/icons';

interface ScannerState {
  status: 'closed' | 'open' | 'denied';
  /** Confirms the previous save, because the scanner covers the toast. */
  confirmation?: string;
}

export function PriceUpdateScreen(): ReactElement {
  const { t } = useTranslation();
  const lookup = useProductLookup();
  const changes = usePriceChanges();
  const [scanner, setScanner] = useState<ScannerState>({ status: 'closed' });
  const isCameraDenied = scanner.status === 'denied';

  function openScanner(confirmation?: string): void {
    Keyboard.dismiss();
    setScanner({ status: 'open', confirmation });
  }

  function continueAfterSave(confirmation: string): void {
    lookup.changeText('');
    if (lookup.wasScanned) {
      openScanner(confirmation);
    }
  }

  return (
    <Screen isNarrow title={t('navigation.PriceUpdate')} subtitle={t('prices.subtitle')}>
      <ScrollPage>
        <Row>
          <Column isFlexible>
            <SearchField
              label={t('prices.lookupLabel')}
              icon={BarcodeIcon}
              value={lookup.text}
              onChangeText={lookup.changeText}
              onSubmitEditing={lookup.submitText}
            />
          </Column>
          <Button variant="dark" icon={ScanIcon} label={t('prices.scan')} onPress={openScanner} />
        </Row>
        {lookup.query && (
          <ProductResults key={lookup.query.barcode} query={lookup.query}>
            {(product) => (
              <PriceEditor
                key={product.id}
                product={product}
                changes={changes}
                onSaved={continueAfterSave}
              />
            )}
          </ProductResults>
        )}
        {!lookup.query && isCameraDenied && <CameraDeniedCard />}
        {!lookup.query && !isCameraDenied && changes.history.length === 0 && (
          <Card>
            <EmptyState
              icon={PriceIcon}
              title={t('prices.introTitle')}
              message={t('prices.introMessage')}
            />
          </Card>
        )}
        {changes.history.length > 0 && <PriceHistory changes={changes} />}
      </ScrollPage>
      {scanner.status === 'open' && (
        <ScannerModal
          confirmation={scanner.confirmation}
          onScan={(barcode) => {
            setScanner({ status: 'closed' });
            lookup.submitScan(barcode);
          }}
          onPermissionDenied={() => setScanner({ status: 'denied' })}
          onClose={() => setScanner({ status: 'closed' })}
        />
      )}
    </Screen>
  );
}
