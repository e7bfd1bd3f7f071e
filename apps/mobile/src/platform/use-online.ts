import { useSyncExternalStore } from 'react';
import { isOnline, onNetworkChange } from './network';

/** Whether the device has a network at all. The server may still be out of reach. */
export function useOnline(): boolean {
  return useSyncExternalStore(onNetworkChange, isOnline);
}
