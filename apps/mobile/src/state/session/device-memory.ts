import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface DeviceMemory {
  /** What the sign-in form starts with. */
  serverUrl: string;
  email: string;
  /** A diary was started with "Use on this device only", and has not moved into an account. */
  hasDeviceDiary: boolean;
  /** The account's diary that the user chose not to move it into. */
  moveDeclinedFor: string | null;
  /** When to say again that the device's diary is the only copy, in ms since 1970. */
  remindAt: number | null;
}

const NOTHING: DeviceMemory = {
  serverUrl: '',
  email: '',
  hasDeviceDiary: false,
  moveDeclinedFor: null,
  remindAt: null,
};

/** What outlasts a session. It holds no health data. */
export const useDeviceMemory = create<DeviceMemory>()(
  persist(() => NOTHING, {
    name: 'device-memory',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
