import { ScrollView, View } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

setUpTests();

// A native view can be measured as in a browser. The preset's mocks predate that.
for (const { prototype } of [View, ScrollView]) {
  prototype.getBoundingClientRect = () => ({ top: 0, bottom: 0 });
  prototype.scrollTop = 0;
}

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Android's ripple sends commands to a native view, which Jest does not have.
jest.mock(
  'react-native/Libraries/Components/Pressable/useAndroidRippleForView',
  () => ({ __esModule: true, default: () => null }),
);
