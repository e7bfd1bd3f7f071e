// The phone that the tests hold: it starts the real routes, and does what the system does to an app.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';
import { act, cleanup, configure, render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { AppState, DeviceEventEmitter, Linking, Platform, type AppStateStatus } from 'react-native';
import { useDeviceMemory } from '@/state/session/device-memory';
import { closeDiaries } from '@/state/session/diaries';
import { useStoredSession } from '@/state/session/session';
import { useSignInState } from '@/state/session/sign-in-state';
import { hideToast } from '@/ui/toast';
import ExpoLinking from '../../../node_modules/expo-linking/build/ExpoLinking';
import { permission } from './native/camera';
import { resetSettings } from './native/device';
import { presented } from './native/modal';
import { secrets } from './native/secure-store';
import { databases } from './native/sqlite';

export const isIos = Platform.OS === 'ios';

// Only a guard against a hang.
configure({ asyncUtilTimeout: 60_000 });

const routes = getMockContext('src/app');
const mountedCaches = jest.spyOn(QueryClient.prototype, 'mount');

export function emit(event: string, payload?: unknown) {
  return act(async () => void DeviceEventEmitter.emit(event, payload));
}

/** Not `renderRouter`, which fakes the timers and skips the system's launch link. */
export async function launch(link: string | null = null) {
  AppState.currentState = 'active';
  jest.mocked(ExpoLinking.getLinkingURL).mockReturnValue(link);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(link);
  render(<ExpoRoot context={routes} />);
  await act(async () => {});
}

/** Ends the process: only what was stored is left. */
export async function kill() {
  cleanup();
  hideToast();
  await closeDiaries();
  for (const cache of mountedCaches.mock.contexts) cache.clear();
  useStoredSession.setState({ session: null });
  useSignInState.setState(useSignInState.getInitialState());
}

export function moveApp(state: AppStateStatus) {
  AppState.currentState = state;
  return emit('appState:change', state);
}

/** Android gives the press to the dialog in front, if there is one. */
export function pressBackButton() {
  const dialog = presented.at(-1);
  return dialog ? act(async () => dialog.onRequestClose?.()) : emit('hardwareBackPress');
}

/** Null hides it. */
export function moveKeyboard(top: number | null) {
  const event = `keyboard${isIos ? 'Will' : 'Did'}${top === null ? 'Hide' : 'Show'}`;
  return emit(event, { duration: 0, easing: 'keyboard', endCoordinates: { screenY: top ?? 0 } });
}

afterEach(async () => {
  await kill();
  useDeviceMemory.setState(useDeviceMemory.getInitialState());
  await AsyncStorage.clear();
  secrets.clear();
  databases.clear();
  permission.granted = true;
  resetSettings();
  jest.clearAllMocks();
});
