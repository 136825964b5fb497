import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { t } from '@/i18n';
import { colors } from '@/theme';

import { StatusView } from './StatusView';
import { PillButton } from '../controls/PillButton';
import { Page } from '../layout/Page';

interface CrashBoundaryProps extends PropsWithChildren {
  onCrash: () => void;
}

interface CrashBoundaryState {
  hasCrashed: boolean;
}

/** Catches a rendering error, and offers to mount its children again from a fresh state. */
export class CrashBoundary extends Component<CrashBoundaryProps, CrashBoundaryState> {
  override state: CrashBoundaryState = { hasCrashed: false };

  static getDerivedStateFromError(): CrashBoundaryState {
    return { hasCrashed: true };
  }

  override componentDidCatch(): void {
    this.props.onCrash();
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) {
      return this.props.children;
    }
    return (
      <Page>
        <StatusView
          icon="lifebuoy"
          iconColor={colors.error}
          title={t('crash.title')}
          message={t('crash.message')}
        >
          <PillButton
            label={t('crash.restart')}
            onPress={() => this.setState({ hasCrashed: false })}
          />
        </StatusView>
      </Page>
    );
  }
}
