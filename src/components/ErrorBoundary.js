import { Component, useMemo } from 'react';
import { useColorScheme } from 'react-native';

import { ThemeContext } from '../hooks/useAppTheme.js';
import { createTheme } from '../theme.js';
import { ActionButton } from './ActionButton.js';
import { EmptyState } from './EmptyState.js';
import { Screen, ScreenBody } from './Screen.js';

function ErrorFallback({ onRestart }) {
  const colorScheme = useColorScheme();
  const theme = useMemo(() => createTheme(colorScheme), [colorScheme]);
  return (
    <ThemeContext value={theme}>
      <Screen>
        <ScreenBody>
          <EmptyState
            icon="coffee-off-outline"
            title="Something went wrong"
            message="Pourwell could not show that screen. Your saved brews are safe."
          >
            <ActionButton label="Back to Methods" onPress={onRestart} />
          </EmptyState>
        </ScreenBody>
      </Screen>
    </ThemeContext>
  );
}

/** Catches render errors. Restarting remounts `children`, which reloads all state from storage. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch() {
    this.props.onError();
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <ErrorFallback onRestart={() => this.setState({ hasError: false })} />;
  }
}
