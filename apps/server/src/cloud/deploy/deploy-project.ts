import { Project, ProjectAuthMethodId, type Client } from 'node-appwrite';
import { unlessExists } from '../appwrite-errors';
import { digest } from '../layout';

/** Appwrite answers only the apps and sites that it has been told of. */
export async function deployPlatforms(client: Client, origin: string, appId: string): Promise<void> {
  const project = new Project(client);
  const { hostname } = new URL(origin);
  const name = 'Carb Diary';
  await unlessExists(project.createWebPlatform({ platformId: digest('web', hostname), name, hostname }));
  await unlessExists(
    project.createAndroidPlatform({ platformId: digest('android', appId), name, applicationId: appId }),
  );
  await unlessExists(
    project.createApplePlatform({ platformId: digest('apple', appId), name, bundleIdentifier: appId }),
  );
}

/** Left open, these would let anyone create a user, even under the id of one of our accounts. */
export async function closeOwnSignIn(client: Client): Promise<void> {
  const project = new Project(client);
  for (const methodId of Object.values(ProjectAuthMethodId)) {
    if (methodId !== ProjectAuthMethodId.Jwt) await project.updateAuthMethod({ methodId, enabled: false });
  }
}
