import type { Backend, ServerLocation } from './backend';
import { homeBackend } from './home-backend';

export function backendAt(server: ServerLocation): Backend {
  return homeBackend(server.url);
}
