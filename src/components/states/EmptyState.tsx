import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '../../theme/colors';
import type { Icon } from '../../theme/icons';
import { spacing } from '../../theme/metrics';
import { AppText } from '../AppText';
import { IconTile } from '../IconTile';
import { Column } from '../layout/Stack';

// Short lines keep a centered message balanced.
const MAX_WIDTH = 310;

interface EmptyStateProps extends PropsWithChildren {
  icon: Icon;
  title: string;
  message: string;
  tone?: Tone;
}

/** `children` is an optional action below the message. */
export function EmptyState({
  icon,
  title,
  message,
  tone,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Column gap="md" style={styles.container}>
      <IconTile icon={icon} tone={tone} size="large" />
      <Column gap="xs">
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: MAX_WIDTH,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
});
