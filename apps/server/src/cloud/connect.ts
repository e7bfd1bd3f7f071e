import type { Client } from 'node-appwrite';
import type { AccountStore } from '../api/account-store';
import type { Identity } from '../api/identity';
import type { RecordStore } from '../api/sync/record-store';
import { workosIdentity } from '../workos/workos-identity';
import { appwriteAccountStore } from './appwrite-account-store';
import { appwriteRecordStore } from './appwrite-record-store';
import { appwriteClient, cloudSettings, type CloudSettings } from './cloud-settings';

interface Cloud extends CloudSettings {
  client: Client;
  accounts: AccountStore;
  records: RecordStore;
  identity: Identity;
}

/** A deployment as its operator's commands reach it, with an API key that never leaves their machine. */
export function connectToCloud(environment: NodeJS.ProcessEnv): Cloud {
  const settings = cloudSettings(environment);
  const key = environment.CARB_DIARY_APPWRITE_KEY?.trim();
  if (!key) throw new Error('CARB_DIARY_APPWRITE_KEY must be an API key of the Appwrite project.');
  const client = appwriteClient(settings.appwrite).setKey(key);
  return {
    ...settings,
    client,
    accounts: appwriteAccountStore(client),
    records: appwriteRecordStore(client),
    identity: workosIdentity(settings.workos, settings.origin),
  };
}
