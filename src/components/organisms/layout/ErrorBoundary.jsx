import { hideAsync } from 'expo-splash-screen';
import { Component } from 'react';
import { useTheme } from 'react-native-paper';

import { reportError } from '../../../services/crashReporting';
import Column from '../../atoms/Column';
import ErrorState from '../../molecules/ErrorState';

function CrashScreen(props) {
  return (
    <Column fill style={{ backgroundColor: useTheme().colors.background }}>
      <ErrorState {...props} />
    </Column>
  );
}

/** Reports a rendering or start-up error, and offers to start again. */
export default class ErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  componentDidCatch(error) {
    reportError(error);
    hideAsync();
  }

  render() {
    const { error } = this.state;
    if (!error) return this.props.children;
    return <CrashScreen error={error} onRetry={() => this.setState({ error: null })} />;
  }
}
