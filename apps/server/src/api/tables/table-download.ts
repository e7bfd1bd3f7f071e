import type { InstallableTable } from '@carb-diary/foods/tables/definition';
import type { Download, FetchFile } from '@carb-diary/foods/tables/download';

export type TableDownloader = (table: InstallableTable) => Promise<Download>;

const MAX_REDIRECTS = 10;

/** Follows redirects to any host, since publishers move their storage, but never out of HTTPS. */
export function publisherFetch(standIn: string | undefined, send: typeof fetch = fetch): FetchFile {
  return async (address, init) => {
    const published = new URL(address);
    let url = standIn ? new URL(published.pathname + published.search, standIn) : published;
    const allowed = ['https:', url.protocol];
    for (let hops = 0; hops <= MAX_REDIRECTS && allowed.includes(url.protocol); hops++) {
      const response = await send(url, {
        ...init,
        redirect: 'manual',
        headers: { 'User-Agent': 'CarbDiary' },
      });
      const location = response.status >= 300 && response.status < 400 && response.headers.get('Location');
      if (!location) return response;
      await response.body?.cancel();
      url = new URL(location, url);
    }
    throw new Error('The download was redirected too often, or out of HTTPS.');
  };
}

export function tableDownloaderFrom(environment: NodeJS.ProcessEnv): TableDownloader {
  const standIn = environment.CARB_DIARY_TABLES_URL;
  if (standIn && !(/^https?:\/\//.test(standIn) && URL.canParse(standIn)))
    throw new Error('CARB_DIARY_TABLES_URL must be an address such as https://tables.example.com');
  // Loaded when needed, since a server seldom reads a spreadsheet.
  return async (table) =>
    (await import('@carb-diary/foods/tables/download')).downloadTable(table, publisherFetch(standIn));
}
