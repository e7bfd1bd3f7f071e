import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { ciqual } from '../tables/definitions/ciqual';
import { SMALL_CIQUAL } from './small-ciqual';
import { workbook } from './workbook';

/** The three foods of `SMALL_CIQUAL` that have a carbohydrate figure add this much to the checksum. */
const SMALL_CHECKSUM = SMALL_CIQUAL.slice(1, 4).reduce(
  (sum, cells) => sum + (1 + (Number(cells[2]) % 7)) * Number(cells[6]!.replace(',', '.')),
  0,
);

/** `SMALL_CIQUAL`, padded with made-up foods until it passes for the published table. */
export function paddedCiqual(): string[][] {
  const count = ciqual.content.foods - 3;
  const carbs = ((ciqual.content.checksum - SMALL_CHECKSUM) / count).toFixed(6);
  const padding = Array.from({ length: count }, (_, at) =>
    Object.assign(Array(7).fill(''), { 2: String(700_000 + at * 7), 3: 'Xx', 6: carbs }),
  );
  return [...SMALL_CIQUAL, ...padding];
}

export const paddedCiqualFile = () => Buffer.from(workbook({ Table: paddedCiqual() }));

type Reply = (response: ServerResponse, path: string) => void;

/** A publisher on loopback. Like Ciqual's, it redirects each address to where the file is kept. */
export async function startPublisher(reply: Reply = (response) => response.end(paddedCiqualFile())) {
  const server = createServer(({ url = '' }, response) => {
    publisher.requests.push(url);
    if (url.startsWith('/storage/')) publisher.reply(response, url.slice('/storage'.length));
    else response.writeHead(303, { Location: `/storage${url}` }).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const publisher = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests: [] as string[],
    reply,
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
  return publisher;
}
