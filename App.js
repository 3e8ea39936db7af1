import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import GestureRoot from './src/Control/Layout/GestureRoot';
import { QuestionHost } from './src/Control/Overlay/questions';
import { ToastHost } from './src/Control/Overlay/toast';
import device from './src/Core/device';
import { createStore } from './src/Redux/store.js';
import RootNavigator from './src/RootNavigator';

import { ThemeProvider } from './src/Themes/theme';

const store = createStore(device);

export default function App() {
  return (
    <ThemeProvider>
      <GestureRoot>
        <Provider store={store}>
          <SafeAreaProvider>
            <RootNavigator />
            <QuestionHost />
            <ToastHost />
          </SafeAreaProvider>
        </Provider>
      </GestureRoot>
    </ThemeProvider>
  );
}
