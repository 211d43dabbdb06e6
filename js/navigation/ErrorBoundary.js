import {Component} from 'react';
import {ErrorState} from '../components';
import {LaunchScreen} from './LaunchScreen';

/** React has no hook for catching a render error, so this is a class. */
export class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <LaunchScreen>
        <ErrorState
          title="Something went wrong"
          error={{message: 'Fovea hit a problem. Everything you had saved is safe.'}}
          onRetry={() => this.setState({hasError: false})}
        />
      </LaunchScreen>
    );
  }
}
