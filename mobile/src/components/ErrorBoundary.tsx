import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';

interface ErrorBoundaryProps {
  children: ReactNode;
}

function CrashScreen({ onReset }: { onReset: () => void }): ReactElement {
  const { t } = useTranslation('common');
  return (
    <Screen>
      <ScrollContent contentContainerStyle={{ justifyContent: 'center' }}>
        <EmptyState
          icon="alert-circle-outline"
          tone="error"
          title={t('crash.title')}
          message={t('crash.message')}
          action={{ label: t('crash.action'), onPress: onReset }}
        />
      </ScrollContent>
    </Screen>
  );
}

/** Catches render errors and offers to mount `children` again. Stored work is unaffected. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onReset={() => this.setState({ hasError: false })} />;
  }
}
