import { INSTALLABLE_TABLES } from '@carb-diary/foods/tables/registry';
import type { MiddlewareHandler } from 'hono';

/** The web app calls these itself: Open Food Facts for barcodes, and the hosts of the tables' files. */
const DATA_ORIGINS = [
  'https://world.openfoodfacts.org',
  ...INSTALLABLE_TABLES.flatMap(({ files, otherOrigins }) => [
    ...files.map(({ url }) => new URL(url).origin),
    ...otherOrigins,
  ]),
];

interface Policy {
  origin: string;
  development?: boolean;
  /** Other origins that the web app may call. */
  connectTo?: string[];
}

/**
 * There is no Cross-Origin-Opener-Policy or -Embedder-Policy: they cut a sign-in window off from the app
 * that opened it.
 */
export function securityHeaders({ origin, development, connectTo = [] }: Policy): MiddlewareHandler {
  const expo = development ? 'exp: exps: http://localhost:* http://127.0.0.1:*' : '';
  const headers = Object.entries({
    'Content-Security-Policy': [
      "default-src 'self'",
      "script-src 'self' 'wasm-unsafe-eval'",
      "worker-src 'self' blob:",
      // react-native-web writes its styles into the page.
      "style-src 'self' 'unsafe-inline'",
      "img-src 'self' data: blob:",
      "font-src 'self' data:",
      "media-src 'self' blob:",
      `connect-src 'self' data: blob: ${[...DATA_ORIGINS, ...connectTo].join(' ')}`,
      // Browsers apply this to the redirect that carries the sign-in code back to the app.
      `form-action 'self' carbdiary: ${expo}`.trim(),
      "object-src 'none'",
      "base-uri 'none'",
      "frame-ancestors 'none'",
    ].join('; '),
    'Permissions-Policy': 'camera=(self), microphone=(), geolocation=()',
    // With `no-referrer`, browsers would also blank the Origin of our own forms.
    'Referrer-Policy': 'same-origin',
    'X-Content-Type-Options': 'nosniff',
    'X-Frame-Options': 'DENY',
    ...(origin.startsWith('https:') && { 'Strict-Transport-Security': 'max-age=31536000' }),
  });

  return (c, next) => {
    for (const [name, value] of headers) c.header(name, value);
    return next();
  };
}
