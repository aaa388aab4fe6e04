import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, Portal } from 'react-native-paper';

import { radii, sizes, spacing } from '../../theme/metrics';
import { createStylesHook } from '../../theme/ThemeContext';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Row } from '../layout/Stack';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => unknown;
  onCancel: () => void;
}

/** Visible while mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  isDestructive,
  isLoading,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Portal>
      <Dialog visible onDismiss={onCancel} style={styles.dialog}>
        <Dialog.Content role="alertdialog" aria-label={title} style={styles.content}>
          <AppText role="heading" variant="subtitle">
            {title}
          </AppText>
          <AppText color="textSecondary">{message}</AppText>
          <Row style={styles.actions}>
            <Button isFlexible variant="outlined" label={t('common.cancel')} onPress={onCancel} />
            <Button
              isFlexible
              variant={isDestructive ? 'destructive' : 'primary'}
              label={confirmLabel}
              isLoading={isLoading}
              onPress={onConfirm}
            />
          </Row>
        </Dialog.Content>
      </Dialog>
    </Portal>
  );
}

const useStyles = createStylesHook((colors) => ({
  dialog: {
    width: '90%',
    maxWidth: sizes.maxFormWidth,
    alignSelf: 'center',
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.sm },
  actions: { marginTop: spacing.md },
}));
