import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { SignOutButton } from './SignOutButton';
import { toApiError } from '../../api/errors';
import type { QueryState } from '../../api/queryView';
import { PageBackground } from '../../components/layout/PageBackground';
import { ScrollPage } from '../../components/layout/ScrollPage';
import { ErrorState } from '../../components/states/ErrorState';
import { useColors } from '../../theme/ThemeContext';

/** Shown until the account and the permissions are known. */
export function SessionLoadingScreen({ query }: { query: QueryState<unknown> }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <PageBackground>
      {query.error && !query.isFetching ? (
        <ScrollPage>
          <ErrorState
            error={toApiError(query.error)}
            message={t('auth.accountLoadFailed')}
            onRetry={query.refetch}
          />
          <SignOutButton />
        </ScrollPage>
      ) : (
        <ActivityIndicator
          size="large"
          aria-label={t('common.loading')}
          color={colors.accent}
          style={StyleSheet.absoluteFill}
        />
      )}
    </PageBackground>
  );
}
