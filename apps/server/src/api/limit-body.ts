import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { Refusal } from './refusal';

export function limitBody(bytes: number): MiddlewareHandler {
  const countWhileReading = bodyLimit({
    maxSize: bytes,
    onError: (c) => {
      // The rest of the body is never read, so the connection cannot carry another request.
      c.header('Connection', 'close');
      throw new Refusal('too-large', { limit: bytes });
    },
  });
  return (c, next) => {
    // Hono's middleware opens the body as a stream, which is slow and stalls a refused upload.
    const declared = c.req.header('Content-Length');
    if (declared === undefined) return countWhileReading(c, next);
    if (Number(declared) > bytes) throw new Refusal('too-large', { limit: bytes });
    return next();
  };
}
