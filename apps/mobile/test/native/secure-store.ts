// expo-secure-store, with the documented rule for keys and the size that some iOS releases refuse.
export const secrets = new Map<string, { value: string; keychainAccessible?: number }>();

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

export const getItemAsync = async (key: string) => secrets.get(key)?.value ?? null;

export const deleteItemAsync = async (key: string) => void secrets.delete(key);

export async function setItemAsync(key: string, value: string, options = {}) {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore');
  if (Buffer.byteLength(value) > 2048) throw new Error('The value is too large');
  secrets.set(key, { value, ...options });
}
