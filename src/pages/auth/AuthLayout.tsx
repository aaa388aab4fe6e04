import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { PageBackground } from '../../components/layout/PageBackground';
import { ScrollPage } from '../../components/layout/ScrollPage';
import { Column } from '../../components/layout/Stack';
import { Logo } from '../../components/Logo';
import { sizes, spacing } from '../../theme/metrics';

const LOGO_SIZE = 72;

interface AuthLayoutProps extends PropsWithChildren {
  title: string;
  tagline: string;
}

export function AuthLayout({ title, tagline, children }: AuthLayoutProps): ReactElement {
  return (
    <PageBackground>
      <ScrollPage>
        <Column gap="md" style={styles.content}>
          <Column gap="xs" style={styles.header}>
            <Logo size={LOGO_SIZE} />
            <AppText role="heading" variant="title" align="center" style={styles.title}>
              {title}
            </AppText>
            <AppText color="textSecondary" align="center">
              {tagline}
            </AppText>
          </Column>
          {children}
        </Column>
      </ScrollPage>
    </PageBackground>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: sizes.maxFormWidth,
    alignSelf: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xxl,
  },
  header: { alignItems: 'center', marginBottom: spacing.lg },
  title: { marginTop: spacing.md },
});
