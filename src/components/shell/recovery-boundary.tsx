import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { Button } from '../ui/button';
import { Icon } from '../ui/icon';
import { StatusMessage } from './status-message';

interface RecoveryBoundaryProps {
  readonly children: ReactNode;
  readonly onError?: () => void;
  /** A button that leaves the screen, shown below "Try again". */
  readonly exitButton?: ReactNode;
}

interface RecoveryBoundaryState {
  readonly hasError: boolean;
}

/** Replaces its children with the recovery screen after a render error. */
export class RecoveryBoundary extends Component<RecoveryBoundaryProps, RecoveryBoundaryState> {
  override state: RecoveryBoundaryState = { hasError: false };

  static getDerivedStateFromError(): RecoveryBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(): void {
    this.props.onError?.();
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <StatusMessage
        illustration={<Icon icon={TriangleAlert} color="warning" size={48} />}
        title="Something went wrong"
        message="Your saved drawings are safe."
      >
        <Button label="Try again" onPress={() => this.setState({ hasError: false })} />
        {this.props.exitButton}
      </StatusMessage>
    );
  }
}
