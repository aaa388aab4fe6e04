import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '../../src/components/filters/Chip';
import { Column } from '../../src/components/layout/Stack';
import type { BarcodeScannerProps } from '../../src/services/nativeViews';
import { OLIVE_OIL_BARCODE } from '../fakeServer/products';

export function SimulatedBarcodeScanner({
  onScan,
  onPermissionDenied,
}: BarcodeScannerProps): ReactElement {
  return (
    <Column isFlexible gap="lg" style={styles.controls}>
      <Chip label="Simulate a scan" onPress={() => onScan(OLIVE_OIL_BARCODE)} />
      <Chip label="Simulate a denied permission" onPress={onPermissionDenied} />
    </Column>
  );
}

const styles = StyleSheet.create({ controls: { alignItems: 'center', justifyContent: 'center' } });
