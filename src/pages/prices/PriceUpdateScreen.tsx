import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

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
import { Row } from '../../components/layout/Stack';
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
        <Row wraps>
          <View style={styles.lookupField}>
            <SearchField
              label={t('prices.lookupLabel')}
              icon={BarcodeIcon}
              value={lookup.text}
              onChangeText={lookup.changeText}
              onSubmitEditing={lookup.submitText}
            />
          </View>
          <View style={styles.scanButton}>
            <Button variant="dark" icon={ScanIcon} label={t('prices.scan')} onPress={openScanner} />
          </View>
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

// The button moves to its own line when the field would be too narrow for a barcode.
const styles = StyleSheet.create({
  lookupField: { flexGrow: 100, flexBasis: 200 },
  scanButton: { flexGrow: 1 },
});
