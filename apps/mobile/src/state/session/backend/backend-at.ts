import type { Backend, ServerLocation } from './backend';
import { cloudBackend } from './cloud-backend';
import { homeBackend } from './home-backend';

export function backendAt({ url, appwrite }: ServerLocation): Backend {
  return appwrite ? cloudBackend(url, appwrite) : homeBackend(url);
}
