import { t } from 'i18next';
import { alertCircleOutline, refresh } from 'ionicons/icons';
import { Component, type ReactNode } from 'react';
import { Button } from './ui/Button';
import { EmptyState } from './ui/EmptyState';

export class ErrorBoundary extends Component<{ children: ReactNode }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <EmptyState
        icon={alertCircleOutline}
        title={t('crash.title')}
        description={t('crash.description')}
      >
        <Button icon={refresh} label={t('retry')} onClick={() => location.reload()} />
      </EmptyState>
    );
  }
}
