import { Component } from 'react';
import UnexpectedErrorScreen from './UnexpectedErrorScreen';

/** Replaces a tree that threw with a calm screen. Recovering mounts the tree anew, at Home. */
export class RenderErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    return this.state.hasError ? (
      <UnexpectedErrorScreen
        onRecover={() => this.setState({ hasError: false })}
      />
    ) : (
      this.props.children
    );
  }
}
