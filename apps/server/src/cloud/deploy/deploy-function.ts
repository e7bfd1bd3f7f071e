import { Functions, ProjectKeyScopes, Proxy, Query, Role, Runtime, type Client } from 'node-appwrite';
import { InputFile } from 'node-appwrite/file';
import { create as createTar } from 'tar';
import { orNull } from '../appwrite-errors';
import { FUNCTION_ID as functionId } from '../layout';
import { untilReady } from './until-ready';

const FUNCTION = {
  functionId,
  name: 'Carb Diary',
  runtime: Runtime.Node22,
  entrypoint: 'function/main.mjs',
  // Guests too, so that they can sign in. The API decides who may do what.
  execute: [Role.any()],
  // A caller waits 30 s at most, but erasing a large account may as well carry on.
  timeout: 300,
  scopes: [
    ProjectKeyScopes.RowsRead,
    ProjectKeyScopes.RowsWrite,
    ProjectKeyScopes.UsersRead,
    ProjectKeyScopes.UsersWrite,
  ],
};

/** Copied from the operator's environment. The Appwrite key is not: each execution is given its own. */
const VARIABLES = [
  'CARB_DIARY_APPWRITE_ENDPOINT',
  'CARB_DIARY_APPWRITE_PROJECT',
  'CARB_DIARY_PUBLIC_URL',
  'CARB_DIARY_QUOTA_MB',
  'CARB_DIARY_CONTACT',
  'CARB_DIARY_OFF_URL',
  'CARB_DIARY_UPCITEMDB_URL',
  'CARB_DIARY_TABLES_URL',
  'WORKOS_API_KEY',
  'WORKOS_API_URL',
  'WORKOS_CLIENT_ID',
];

async function pack(buildFolder: string): Promise<InputFile> {
  // Appwrite compresses replies itself.
  const filter = (path: string): boolean => !path.endsWith('.br');
  const archive = createTar({ cwd: buildFolder, gzip: true, portable: true, filter }, ['function', 'web']);
  return InputFile.fromBuffer(await archive.concat(), 'code.tar.gz');
}

async function setVariables(functions: Functions, environment: NodeJS.ProcessEnv): Promise<void> {
  const { variables } = await functions.listVariables({ functionId });
  for (const key of VARIABLES) {
    const value = environment[key];
    const held = variables.find((variable) => variable.key === key);
    const at = { functionId, variableId: held?.$id ?? key };
    if (value) {
      const variable = { ...at, key, value, secret: key.endsWith('_KEY') };
      await (held ? functions.updateVariable(variable) : functions.createVariable(variable));
    } else if (held) await functions.deleteVariable(at);
  }
}

/** While it is off, devices keep their changes and try again later. */
export async function switchFunction(client: Client, enabled: boolean): Promise<void> {
  await new Functions(client).update({ ...FUNCTION, enabled });
}

export async function deployFunction(
  client: Client,
  buildFolder: string,
  environment: NodeJS.ProcessEnv,
): Promise<void> {
  const code = await pack(buildFolder);
  const functions = new Functions(client);
  const existing = await orNull(functions.get({ functionId }), 'function_not_found');
  // One that an unfinished restore switched off stays off.
  await (existing ? switchFunction(client, existing.enabled) : functions.create(FUNCTION));
  await setVariables(functions, environment);
  const { $id: deploymentId } = await functions.createDeployment({ functionId, code, activate: true });
  await untilReady('the Function', () => functions.getDeployment({ functionId, deploymentId }));
}

/** Resolves to whether the domain answers yet: one of your own first needs its DNS record. */
export async function deployDomain(client: Client, domain: string): Promise<boolean> {
  const proxy = new Proxy(client);
  const { rules } = await proxy.listRules({ queries: [Query.equal('domain', domain)] });
  const rule = rules[0] ?? (await proxy.createFunctionRule({ domain, functionId }));
  if (rule.deploymentResourceId !== functionId) throw new Error(`${domain} already leads to something else.`);
  return rule.status === 'verified';
}
