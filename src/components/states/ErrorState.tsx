import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type ApiError, getErrorMessage } from '../../api/errors';
import { ErrorIcon, OfflineIcon, RefreshIcon } from '../../theme/icons';
import { Button } from '../Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: ApiError;
  /** Names what failed: "Your documents could not be loaded." */
  message: string;
  onRetry: () => unknown;
}

export function ErrorState({ error, message, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = error.kind === 'network';
  return (
    <EmptyState
      icon={isOffline ? OfflineIcon : ErrorIcon}
      tone={isOffline ? 'warning' : 'error'}
      title={getErrorMessage(error)}
      message={isOffline ? t('errors.nothingCached') : message}
    >
      <Button variant="tonal" icon={RefreshIcon} label={t('common.tryAgain')} onPress={onRetry} />
    </EmptyState>
  );
}
