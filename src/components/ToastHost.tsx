import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { AppText } from './AppText';
import { CheckIcon, ErrorIcon, type Icon } from '../theme/icons';
import { radii, shadows, sizes, spacing } from '../theme/metrics';
import { createStylesHook, useColors } from '../theme/ThemeContext';
import { Row } from './layout/Stack';

function ToastBody({
  icon: ToastIcon,
  message,
}: {
  icon: Icon;
  message?: string;
}): ReactElement | null {
  const colors = useColors();
  const styles = useStyles();
  if (!message) {
    return null;
  }
  return (
    <Row gap="md" style={styles.toast}>
      <ToastIcon size={sizes.icon} color={colors.onDark} variant="Bold" />
      <AppText weight="semibold" color="onDark" style={styles.message}>
        {message}
      </AppText>
    </Row>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => <ToastBody icon={CheckIcon} message={text1} />,
  error: ({ text1 }) => <ToastBody icon={ErrorIcon} message={text1} />,
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + spacing.sm} />;
}

const useStyles = createStylesHook((colors) => ({
  toast: {
    maxWidth: '90%',
    padding: spacing.lg,
    borderRadius: radii.listGroup,
    backgroundColor: colors.navigationBackground,
    boxShadow: shadows.floating,
  },
  message: { flexShrink: 1 },
}));
