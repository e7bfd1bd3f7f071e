import { emailField } from '@carb-diary/core/forms/account-forms';
import { object, string } from 'yup';

export interface WorkosSettings {
  apiKey: string;
  clientId: string;
  /** A custom authentication domain, or an emulator. */
  apiUrl?: string;
  /** Invited while there is no administrator. */
  administratorEmail?: string;
}

const schema = object({
  WORKOS_API_KEY: string().trim().required('${path} must be set together with WORKOS_CLIENT_ID'),
  WORKOS_CLIENT_ID: string().trim().required('${path} must be set together with WORKOS_API_KEY'),
  WORKOS_API_URL: string().test('url', '${path} must be an address', (url) => !url || URL.canParse(url)),
  CARB_DIARY_ADMIN_EMAIL: string()
    .trim()
    .lowercase()
    .test('email', '${path} must be an e-mail address', (email) => !email || emailField.isValidSync(email)),
});

/** Null when neither key is set. */
export function workosSettings(environment: NodeJS.ProcessEnv): WorkosSettings | null {
  if (!environment.WORKOS_API_KEY && !environment.WORKOS_CLIENT_ID) return null;
  const values = schema.validateSync({ ...environment }, { stripUnknown: true });
  return {
    apiKey: values.WORKOS_API_KEY,
    clientId: values.WORKOS_CLIENT_ID,
    apiUrl: values.WORKOS_API_URL,
    administratorEmail: values.CARB_DIARY_ADMIN_EMAIL,
  };
}
