import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

// The first render of a test file loads React Native's components, which takes seconds on a slow machine.
configure({ asyncUtilTimeout: 60_000 });

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// jest-expo reports no font as loaded, which makes every icon load its font outside `act`.
jest.requireActual('@react-native-vector-icons/common').setDynamicLoadingEnabled(false);
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));

// The test renderer has no layout, and FlashList renders no item in a viewport of zero size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 5000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 5000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

// The preset's Modal never calls `onDismiss`, which iOS emits after `visible` turns false.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const PresetModal = jest.requireActual('@react-native/jest-preset/jest/mocks/Modal').default;
  const { Platform } = jest.requireActual('react-native');

  class Modal extends PresetModal {
    componentDidUpdate(previousProps) {
      if (Platform.OS === 'ios' && previousProps.visible && !this.props.visible) this.props.onDismiss?.();
    }
  }
  return { __esModule: true, default: Modal };
});
