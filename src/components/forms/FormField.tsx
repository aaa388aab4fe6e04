import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useErrorAnnouncement } from '../../hooks/useErrorAnnouncement';
import { spacing } from '../../theme/metrics';
import { AppText } from '../AppText';
import { Column } from '../layout/Stack';

export interface FormFieldProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  error?: string;
}

/** Places a label above a control and its error below it. */
export function FormField({
  label,
  isLabelHidden,
  error,
  children,
}: PropsWithChildren<FormFieldProps>): ReactElement {
  useErrorAnnouncement(error);
  return (
    <Column gap="sm">
      {!isLabelHidden && (
        <AppText variant="secondary" weight="semibold" color="textSecondary" style={styles.caption}>
          {label}
        </AppText>
      )}
      {children}
      {error !== undefined && (
        <AppText
          role="alert"
          aria-live="polite"
          variant="secondary"
          color="error"
          style={styles.caption}
        >
          {error}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ caption: { paddingHorizontal: spacing.xs } });
