import { serveStatic } from '@hono/node-server/serve-static';
import { Hono, type MiddlewareHandler } from 'hono';
import { etag } from 'hono/etag';

/** The export puts a hash of the content in these files' names. */
const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

const cacheControl: MiddlewareHandler = async (c, next) => {
  // Nothing here needs ranges, and the file server fails on those that make no sense.
  c.req.raw.headers.delete('Range');
  await next();
  const forever = c.res.ok && HASHED_NAME.test(c.req.path);
  c.header('Cache-Control', forever ? 'public, max-age=31536000, immutable' : 'no-cache');
};

/** Serves the exported app. Any address that is not a file's is one of its screens. */
export function webApp(root: string): Hono {
  const revalidate = etag();
  const index = serveStatic({ root, path: 'index.html', precompressed: true });
  return new Hono().get(
    '*',
    cacheControl,
    (c, next) => (HASHED_NAME.test(c.req.path) ? next() : revalidate(c, next)),
    serveStatic({ root, precompressed: true, allowPercentInPath: true }),
    // A script that an update has removed must fail, and not be answered, then cached, as a page.
    (c, next) => (/\.[a-z][a-z0-9]+$/.test(c.req.path) ? next() : index(c, next)),
  );
}
