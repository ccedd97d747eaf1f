import type {ReactElement} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import {LanguageProvider} from './components/app/LanguageProvider';
import {LocationTracker} from './components/app/LocationTracker';
import {ToastHost} from './components/app/ToastHost';
import {usePersistedStore} from './hooks/usePersistedStore';
import {ServicesContext} from './hooks/useServices';
import {ThemeContext, useSystemTheme} from './hooks/useTheme';
import {RootNavigator} from './navigation/RootNavigator';
import {CrashScreen} from './screens/CrashScreen';
import type {Services} from './services/Services';

export function App({services}: {services: Services}): ReactElement {
  const theme = useSystemTheme();
  const store = usePersistedStore(services);

  return (
    <GestureHandlerRootView
      style={[styles.root, {backgroundColor: theme.colors.headerEnd}]}>
      <ThemeContext value={theme}>
        <SafeAreaProvider>
          <KeyboardProvider preload={false}>
            {store && (
              <ServicesContext value={services}>
                <StoreProvider store={store}>
                  <LanguageProvider>
                    <ErrorBoundary FallbackComponent={CrashScreen}>
                      <LocationTracker />
                      <RootNavigator />
                    </ErrorBoundary>
                    <ToastHost />
                  </LanguageProvider>
                </StoreProvider>
              </ServicesContext>
            )}
          </KeyboardProvider>
        </SafeAreaProvider>
      </ThemeContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1},
});
