import { Component, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { EmptyState } from '@/components/shared/States';
import { queryClient } from '@/lib/api/cache';
import { reportCrash } from '@/lib/crash';
import { t } from '@/lib/i18n';

interface State {
  crashed: boolean;
}

export class CrashBoundary extends Component<{ children: ReactNode }, State> {
  override state = { crashed: false };

  static getDerivedStateFromError(): State {
    return { crashed: true };
  }

  override componentDidCatch(error: Error): void {
    reportCrash(error);
  }

  /** Leaves behind what may have caused it: the cached answers, and the screen that was open. */
  private readonly startAgain = (): void => {
    queryClient.clear();
    if (Platform.OS === 'web') window.history.replaceState(null, '', '/');
    this.setState({ crashed: false });
  };

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <View role="alert" className="flex-1 justify-center bg-page">
        <EmptyState
          icon="alert-triangle"
          title={t('offline.crash.title')}
          hint={t('offline.crash.hint')}
          action={{ label: t('offline.crash.action'), onPress: this.startAgain }}
        />
      </View>
    );
  }
}
