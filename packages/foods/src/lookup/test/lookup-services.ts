import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

type Answer = object | ((response: ServerResponse) => void);

/** Both services on one loopback port. An answer is a product, an item, or a function that writes the reply. */
export async function startLookupServices() {
  const off = new Map<string, Answer>();
  const upcitemdb = new Map<string, Answer>();
  /** By the words asked for. An answer is a list of products. */
  const searches = new Map<string, Answer>();
  const requests: { service: string; code: string; url: URL; headers: IncomingHttpHeaders }[] = [];

  const server = createServer((request, response) => {
    const url = new URL(request.url ?? '', 'http://127.0.0.1');
    const offCode = /^\/api\/v3\.5\/product\/(\d+)$/.exec(url.pathname)?.[1];
    const terms = url.pathname === '/cgi/search.pl' ? url.searchParams.get('search_terms') : null;
    const code = offCode ?? terms ?? url.searchParams.get('upc') ?? '';
    const service = offCode ? 'off' : terms === null ? 'upcitemdb' : 'searches';
    requests.push({ service, code, url, headers: request.headers });
    const answer = { off, upcitemdb, searches }[service].get(code);
    const json = (status: number, body: object) =>
      response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));

    if (typeof answer === 'function') answer(response);
    else if (terms !== null) json(200, { page: 1, products: answer ?? [] });
    else if (!offCode)
      json(200, { code: 'OK', total: answer ? 1 : 0, offset: 0, items: answer ? [answer] : [] });
    else if (answer) json(200, { code, status: 'success', result: { id: 'product_found' }, product: answer });
    else json(404, { code, status: 'failure', result: { id: 'product_not_found' } });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const close = async () => {
    server.closeAllConnections();
    await new Promise((resolve) => server.close(resolve));
  };
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    off,
    upcitemdb,
    searches,
    requests,
    close,
  };
}
