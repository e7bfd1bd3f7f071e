/** What an app needs to reach a cloud deployment. None of it is secret. */
export interface AppwriteProject {
  endpoint: string;
  projectId: string;
  functionId: string;
}

/** Appwrite's session cannot hold WorkOS's, so the app keeps that id and sends it here when signing out. */
export const PROVIDER_SESSION_HEADER = 'x-provider-session';

/** The bundle identifier and package name in the app's configuration. Appwrite answers no other app. */
export const PHONE_APP_ID = 'app.carbdiary';
