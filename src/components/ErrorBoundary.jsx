import { Component } from 'react';

/** Reports a rendering error, and shows `renderFallback(error, retry)`. */
export class ErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    const { error } = this.state;
    return error
      ? this.props.renderFallback(error, () => this.setState({ error: null }))
      : this.props.children;
  }
}
