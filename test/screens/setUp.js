import { setUpTests } from 'react-native-reanimated';

setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Android's ripple sends commands to a native view, which Jest does not have.
jest.mock(
  'react-native/Libraries/Components/Pressable/useAndroidRippleForView',
  () => ({ __esModule: true, default: () => null }),
);
