import { createLookup, lookupSettingsFrom } from '@carb-diary/foods/lookup/lookup';
import { createProductSearch } from '@carb-diary/foods/lookup/product-search';
import { number, object, string } from 'yup';
import { quotaFrom } from '../api/sync/quota';
import { tableDownloaderFrom } from '../api/tables/table-download';
import { workosSettings } from '../workos/workos-settings';
import type { HomeAppSettings } from './create-home-app';

const environmentSchema = object({
  // The message must not quote the value, which holds a password.
  CARB_DIARY_SMTP_URL: string().test(
    'smtp-url',
    '${path} must look like smtps://user:password@mail.example.com',
    (url) => !url || (/^smtps?:\/\/[^/]/.test(url) && URL.canParse(url)),
  ),
  CARB_DIARY_MAIL_FROM: string().when('CARB_DIARY_SMTP_URL', ([url], from) =>
    url ? from.required('${path} must name the sender, such as diary@example.com') : from,
  ),
  CARB_DIARY_RATE_LIMIT: number().typeError('${path} must be a number of requests a minute').integer().min(1),
});

/** The settings that are secret or seldom needed, and so have no flag. */
export function settingsFromEnvironment(environment: NodeJS.ProcessEnv): HomeAppSettings {
  const {
    CARB_DIARY_SMTP_URL: smtpUrl,
    CARB_DIARY_MAIL_FROM: from,
    CARB_DIARY_RATE_LIMIT: requestsPerMinute,
  } = environmentSchema.validateSync({ ...environment }, { stripUnknown: true });
  return {
    lookup: createLookup(lookupSettingsFrom(environment)),
    searchProducts: createProductSearch(lookupSettingsFrom(environment)),
    downloadTable: tableDownloaderFrom(environment),
    requestsPerMinute,
    quotaBytes: quotaFrom(environment),
    workos: workosSettings(environment) ?? undefined,
    mail: smtpUrl && from ? { smtpUrl: new URL(smtpUrl), from } : undefined,
  };
}
