import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { useChosenWording } from '../hooks/useChosenWording';
import type { AppStore } from '../hooks/useStore';
import { WordingContext } from '../hooks/useWords';
import { Navigator } from './navigation/Navigator';
import { Directed } from './ui';
import { ConfirmProvider } from './ui/ConfirmProvider';
import { ToastProvider } from './ui/ToastProvider';

export function App({ store }: { store: AppStore }) {
  const wording = useChosenWording();
  if (!wording) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider>
        <WordingContext value={wording}>
          <StatusBar style="auto" />
          <Directed style={{ flex: 1 }}>
            <ToastProvider>
              <ConfirmProvider>
                <Provider store={store}>
                  <Navigator />
                </Provider>
              </ConfirmProvider>
            </ToastProvider>
          </Directed>
        </WordingContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
