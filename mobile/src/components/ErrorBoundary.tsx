import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';

interface ErrorBoundaryProps {
  /** Leaves the failed screen. Without it the user can mount `children` again. */
  onLeave?: () => void;
  children: ReactNode;
}

function CrashScreen({
  onLeave,
  onRetry,
}: {
  onLeave?: () => void;
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation('common');
  const action = onLeave
    ? { label: t('back'), onPress: onLeave }
    : { label: t('retry'), onPress: onRetry };
  return (
    <Screen>
      <ScrollContent contentContainerStyle={{ justifyContent: 'center' }}>
        <EmptyState
          icon="alert-circle-outline"
          tone="error"
          title={t('crash.title')}
          message={t('crash.message')}
          action={action}
        />
      </ScrollContent>
    </Screen>
  );
}

/** Catches render errors. Stored work is unaffected, and whatever is outside keeps running. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <CrashScreen
        onLeave={this.props.onLeave}
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
