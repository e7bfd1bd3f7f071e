// Replaces what is native, and nothing else. jest-expo brings the rest, such as an in-memory file system.
import { NODE_FETCH } from './native/node-fetch';

jest.mock('expo-sqlite', () => require('./native/sqlite'));
jest.mock('expo-secure-store', () => require('./native/secure-store'));
jest.mock('expo-camera', () => require('./native/camera'));
jest.mock('expo-localization', () => require('./native/device'));
jest.mock('react-native/Libraries/Modal/Modal', () => require('./native/modal'));
jest.mock('expo-device', () => ({ modelName: 'Kitchen phone' }));
jest.mock('../../../node_modules/expo-linking/build/ExpoLinking', () => ({ getLinkingURL: jest.fn() }));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('expo-haptics', () => ({ impactAsync: jest.fn(async () => {}) }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = require('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID,
    digestStringAsync: async (algorithm, text, { encoding = 'hex' } = {}) =>
      createHash(algorithm).update(text).digest(encoding),
  };
});
// A store build, with the app's real scheme.
jest.mock('expo-constants', () => {
  const constants = jest.requireActual('expo-constants');
  const expoConfig = require('../app.config').default;
  return { ...constants, __esModule: true, default: { executionEnvironment: 'standalone', expoConfig } };
});
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => ({
  settings: {},
  configure(settings) {
    Object.assign(this.settings, settings);
  },
  addEventListener(listener) {
    const subscription = require('react-native').DeviceEventEmitter.addListener('netInfo', listener);
    return () => subscription.remove();
  },
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(400),
    measureFirstChildLayout: sized(400),
    measureItemLayout: sized(80),
  };
});
for (const picker of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker']) {
  jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${picker}`, () => ({
    open: jest.fn(),
  }));
}
// The router's helpers would replace expo-linking, which sign-in depends on.
jest.mock('expo-router/build/testing-library/mocks', () => ({}));

const { AppState, DeviceEventEmitter, Linking, TextInput } = require('react-native');
TextInput.prototype.setSelection = jest.fn();
AppState.addEventListener = (type, listener) => DeviceEventEmitter.addListener(`appState:${type}`, listener);
Linking.addEventListener = (type, listener) => DeviceEventEmitter.addListener(type, listener);

Object.assign(globalThis, NODE_FETCH, {
  fetch: (url, options) =>
    new URL(url).hostname === '127.0.0.1'
      ? NODE_FETCH.fetch(String(url), options)
      : Promise.reject(new TypeError('Tests reach only loopback')),
});

// As on Hermes, where the app's entry point supplies it.
Reflect.deleteProperty(Intl, 'PluralRules');
require('@/platform/plural-rules');

// A phone has no Buffer, and the text decoder chooses its ways by that when it loads.
const { Buffer } = globalThis;
Reflect.deleteProperty(globalThis, 'Buffer');
require('@exodus/bytes/encoding-lite.js');
Object.assign(globalThis, { Buffer });

// The database and the server answer when they do, which no test can wrap in `act`.
const { error } = console;
console.error = (...words) => void (String(words[0]).includes('not wrapped in act') || error(...words));
