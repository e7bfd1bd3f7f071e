// The entry point of the Appwrite Function.
import { createLookup, lookupSettingsFrom } from '@carb-diary/foods/lookup/lookup';
import { createProductSearch } from '@carb-diary/foods/lookup/product-search';
import { fileURLToPath } from 'node:url';
import { tableDownloaderFrom } from '../api/tables/table-download';
import { appwriteClient, cloudSettings } from './cloud-settings';
import { createCloudApp } from './create-cloud-app';

/** The part that we use of what Appwrite's Node runtime passes. */
interface Execution {
  req: { method: string; path: string; headers: Record<string, string>; bodyBinary: Buffer<ArrayBuffer> };
  res: { binary(body: Buffer, status: number, headers: Record<string, string>): unknown };
}

// These last as long as the instance, and with them the rate limits and the barcode services' quotas.
const settings = cloudSettings(process.env);
const client = appwriteClient(settings.appwrite);
const app = createCloudApp(client, {
  ...settings,
  lookup: createLookup(lookupSettingsFrom(process.env)),
  searchProducts: createProductSearch(lookupSettingsFrom(process.env)),
  downloadTable: tableDownloaderFrom(process.env),
  webRoot: fileURLToPath(new URL('../web', import.meta.url)),
});

export default async function execute({ req, res }: Execution): Promise<unknown> {
  const { method, path, headers, bodyBinary } = req;
  // Each execution brings a short-lived key. All have the same scopes, so the newest serves everyone.
  client.setKey(headers['x-appwrite-key'] ?? '');
  const body = method === 'GET' || method === 'HEAD' ? null : bodyBinary;
  const response = await app.fetch(new Request(settings.origin + path, { method, headers, body }));
  const bytes = Buffer.from(await response.arrayBuffer());
  return res.binary(bytes, response.status, Object.fromEntries(response.headers));
}
