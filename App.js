import { SafeAreaProvider } from 'react-native-safe-area-context';
import Spinner from './src/Control/Spinner';

export default function App() {
  return (
    <SafeAreaProvider>
      <Spinner />
    </SafeAreaProvider>
  );
}
