import {useState} from 'react';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import {ServicesContext} from '~context/ServicesContext';
import {SystemThemeProvider} from '~context/ThemeContext';
import NowProvider from '~providers/NowProvider';
import OverlayProvider from '~providers/OverlayProvider';
import ToastProvider from '~providers/ToastProvider';
import {createStore} from '~redux/store';
import StorageGate from '~routes/StorageGate';

/** `services` has the shape of `createServices()` in src/services. */
const App = ({services}) => {
  const [store] = useState(() => createStore(services));

  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <SystemThemeProvider>
                <NowProvider>
                  <ToastProvider>
                    <OverlayProvider>
                      <StatusBar barStyle="light-content" />
                      <StorageGate />
                    </OverlayProvider>
                  </ToastProvider>
                </NowProvider>
              </SystemThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </ServicesContext>
  );
};

export default App;
