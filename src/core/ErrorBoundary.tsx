import { t } from 'i18next';
import { Component, type PropsWithChildren } from 'react';
import { useSheetStore } from '../shared/components/sheet/sheetStore';
import { EmptyState } from '../shared/components/states/EmptyState';

/** Catches a render error. Retry mounts the children again, which returns to the first screen. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  private readonly handleRetry = () => {
    // The error may have come from an open sheet.
    useSheetStore.setState({ sheets: [] });
    this.setState({ hasError: false });
  };

  override render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <EmptyState
        icon="alert-circle-outline"
        iconColor="destructive"
        title={t('states.crashTitle')}
        message={t('states.crashMessage')}
        action={{ label: t('actions.retry'), onPress: this.handleRetry }}
      />
    );
  }
}
