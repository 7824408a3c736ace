import type { CrashReporter } from '@sidehop/core';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';

import { EmptyState } from '../../components';
import { Button, FlowScreen } from '../../primitives';
import { text } from '../../text';

interface CrashBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

/** Restart mounts the interface anew. The engine keeps running, and any transfer with it. */
export class CrashBoundary extends Component<CrashBoundaryProps, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: unknown) {
    this.props.crashReporter.reportError(error);
  }

  override render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <FlowScreen>
        <EmptyState icon={TriangleAlert} tone="danger" {...text.startup.crash}>
          <Button
            icon={RotateCw}
            label={text.startup.restart}
            onPress={() => this.setState({ hasCrashed: false })}
          />
        </EmptyState>
      </FlowScreen>
    );
  }
}
