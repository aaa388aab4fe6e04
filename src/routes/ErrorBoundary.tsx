import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { Button } from '../components/Button';
import { PageBackground } from '../components/layout/PageBackground';
import { EmptyState } from '../components/states/EmptyState';
import { i18n } from '../i18n';
import { ErrorIcon } from '../theme/icons';

interface ErrorBoundaryProps extends PropsWithChildren {
  onError: (error: unknown) => void;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <PageBackground>
        <EmptyState
          icon={ErrorIcon}
          tone="error"
          title={i18n.t('errors.rejected')}
          message={i18n.t('errors.crashMessage')}
        >
          <Button
            label={i18n.t('errors.restart')}
            onPress={() => this.setState({ hasError: false })}
          />
        </EmptyState>
      </PageBackground>
    );
  }
}
