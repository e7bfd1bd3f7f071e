import { AppState } from 'react-native';

export function isInForeground(): boolean {
  return AppState.currentState !== 'background';
}

/** In a browser this follows the tab's visibility. Returns the way to stop listening. */
export function onForegroundChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}
