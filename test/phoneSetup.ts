import 'react-native-gesture-handler/jestSetup';
import { TextDecoder } from 'node:util';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual<object>('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual<object>('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => jest.requireActual<object>('react-native-worklets/src/mock'));

// Android's date dialogs are native modules that throw on import. The wheel on iOS is an ordinary view.
if (Platform.OS === 'android') {
  jest.doMock('@react-native-community/datetimepicker', () => ({ DateTimePickerAndroid: { open: jest.fn() } }));
}

// Nothing is laid out under Jest, so FlashList is told the size of a phone, as its own Jest set-up does.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 80 }),
}));

// Seeing Node's Buffer, @exodus/bytes expects Node's TextDecoder too. On a phone it sees neither and uses its own.
Object.assign(globalThis, { TextDecoder });

beforeEach(() => AsyncStorage.clear());
