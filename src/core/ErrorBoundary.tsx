import { t } from 'i18next';
import { Component, type PropsWithChildren } from 'react';
import { Screen } from '../shared/components/layout/Screen';
import { ScrollContent } from '../shared/components/layout/ScrollContent';
import { TabHeader } from '../shared/components/layout/TabHeader';
import { useSheetStore } from '../shared/components/sheet/sheetStore';
import { EmptyState } from '../shared/components/states/EmptyState';
import { purgeCache } from '../shared/offline/queryPersistence';

/** Catches a render error. Retry mounts the children again, which returns to the first screen. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  private readonly handleRetry = () => {
    // The error may have come from an open sheet, or from saved data that a restart would restore.
    useSheetStore.setState({ sheets: [] });
    void purgeCache();
    this.setState({ hasError: false });
  };

  override render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen header={<TabHeader title={t('appName')} />}>
        <ScrollContent>
          <EmptyState
            icon="alert-circle-outline"
            iconColor="destructive"
            title={t('states.crashTitle')}
            message={t('states.crashMessage')}
            action={{ label: t('actions.retry'), onPress: this.handleRetry }}
          />
        </ScrollContent>
      </Screen>
    );
  }
}
