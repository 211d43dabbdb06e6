import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {SessionProvider} from './api/SessionProvider';
import {OverlayProvider} from './components';
import {IdleLock} from './lock/IdleLock';
import {ErrorBoundary} from './navigation/ErrorBoundary';
import * as featuresByName from './navigation/features';
import {LaunchScreen} from './navigation/LaunchScreen';
import {RootNavigator} from './navigation/RootNavigator';
import {ThemeProvider} from './theme';
import {DeviceContext} from './utilities/DeviceContext';

const FEATURES = Object.values(featuresByName);

/** `device` holds the adapters of the native capabilities. `apiAdapter` replaces axios's HTTP transport. */
export function App({device, apiUrl, apiAdapter, features = FEATURES, navigationRef}) {
  const cleanUps = features.flatMap((feature) => feature.cleanUp ?? []);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeProvider>
            <DeviceContext value={device}>
              <ErrorBoundary>
                <SessionProvider
                  apiUrl={apiUrl}
                  apiAdapter={apiAdapter}
                  cleanUps={cleanUps}
                  fallback={<LaunchScreen />}
                >
                  <IdleLock>
                    <OverlayProvider>
                      <RootNavigator features={features} navigationRef={navigationRef} />
                    </OverlayProvider>
                  </IdleLock>
                </SessionProvider>
              </ErrorBoundary>
            </DeviceContext>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({root: {flex: 1}});
