import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Viewfinder } from './Viewfinder';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/layout/Stack';
import { Notice } from '../../components/Notice';
import { AppModal } from '../../components/sheets/AppModal';
import { playSelectionHaptic } from '../../services/feedback';
import type { BarcodeScannerProps } from '../../services/nativeViews';
import { useServices } from '../../services/ServicesContext';
import { darkColors } from '../../theme/colors';
import { CheckIcon, ChevronLeftIcon, TorchIcon, TorchOffIcon } from '../../theme/icons';
import { sizes, spacing } from '../../theme/metrics';
import { ThemeContext } from '../../theme/ThemeContext';

interface ScannerModalProps extends Omit<BarcodeScannerProps, 'isTorchOn'> {
  confirmation: string | undefined;
  onClose: () => void;
}

/** A full-screen scanner that reports one barcode each time it is mounted. */
export function ScannerModal({
  confirmation,
  onScan,
  onPermissionDenied,
  onClose,
}: ScannerModalProps): ReactElement {
  const { t } = useTranslation();
  const { BarcodeScanner } = useServices();
  const insets = useSafeAreaInsets();
  const [isTorchOn, setIsTorchOn] = useState(false);
  // A ref, not state: the camera can report several frames before the next render.
  const hasScannedRef = useRef(false);

  function handleScan(barcode: string): void {
    if (!hasScannedRef.current) {
      hasScannedRef.current = true;
      playSelectionHaptic();
      onScan(barcode);
    }
  }

  return (
    <AppModal
      // A denied permission closes the modal at once, which iOS can ignore during a transition.
      animationType="none"
      onRequestClose={onClose}
    >
      <ThemeContext value="dark">
        <StatusBar style="light" />
        <View style={[StyleSheet.absoluteFill, styles.camera]}>
          <BarcodeScanner
            isTorchOn={isTorchOn}
            onScan={handleScan}
            onPermissionDenied={onPermissionDenied}
          />
        </View>
        <Viewfinder />
        <View
          style={[
            styles.controls,
            {
              marginTop: insets.top,
              marginBottom: insets.bottom,
              marginLeft: insets.left,
              marginRight: insets.right,
            },
          ]}
        >
          <Row isSpread>
            <IconButton icon={ChevronLeftIcon} label={t('common.close')} onPress={onClose} />
            <AppText role="heading" variant="heading">
              {t('prices.scanner.title')}
            </AppText>
            <IconButton
              icon={isTorchOn ? TorchOffIcon : TorchIcon}
              label={t(isTorchOn ? 'prices.scanner.torchOff' : 'prices.scanner.torchOn')}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          </Row>
          <Column gap="md" style={styles.footer}>
            <AppText align="center">{t('prices.scanner.hint')}</AppText>
            {confirmation !== undefined && (
              <Notice tone="success" icon={CheckIcon} message={confirmation} />
            )}
            <Button
              variant="dark"
              label={t(confirmation ? 'common.done' : 'prices.scanner.typeInstead')}
              onPress={onClose}
            />
          </Column>
        </View>
      </ThemeContext>
    </AppModal>
  );
}

const styles = StyleSheet.create({
  camera: { backgroundColor: darkColors.surfaceSelected },
  controls: {
    flex: 1,
    justifyContent: 'space-between',
    padding: spacing.screen,
    pointerEvents: 'box-none',
  },
  footer: { width: '100%', maxWidth: sizes.maxFormWidth, alignSelf: 'center' },
});
