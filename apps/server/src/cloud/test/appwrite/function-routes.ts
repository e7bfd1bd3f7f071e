import { Hono } from 'hono';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { Executor } from './executor';
import { blanks, checkId, checkRange, fail, needKey, stamps, uniqueId, type Project } from './project';

const FUNCTION_DEFAULTS = {
  ...blanks(`deploymentCreatedAt latestDeploymentId latestDeploymentCreatedAt latestDeploymentStatus schedule
    entrypoint commands version installationId providerRepositoryId providerBranch providerRootDirectory
    specification`),
  ...{ execute: [], scopes: [], events: [], vars: [], timeout: 15 },
  ...{ enabled: true, live: true, logging: true, providerSilentMode: false },
};

const DEPLOYMENT_DEFAULTS = {
  ...blanks(`buildId screenshotLight screenshotDark buildLogs providerRepositoryName providerRepositoryOwner
    providerRepositoryUrl providerCommitHash providerCommitAuthorUrl providerCommitAuthor providerCommitMessage
    providerCommitUrl providerBranch providerBranchUrl`),
  ...{
    type: 'manual',
    resourceType: 'functions',
    sourceSize: 0,
    buildSize: 0,
    totalSize: 0,
    buildDuration: 0,
  },
};

const shown = ({ deployments, variables, chunks, root, ...model }) => model;
const shownVariable = (variable) => ({ ...variable, value: variable.secret ? '' : variable.value });

export function functionRoutes(project: Project, executor: Executor) {
  const { functions } = project;

  function target(c, scope: string) {
    needKey(c, scope);
    return functions.get(c.req.param('id')) ?? fail(404, 'function_not_found');
  }

  /** An update sets whatever it leaves out back to its default. */
  function settings({ functionId, ...given }) {
    checkRange(given.timeout ?? 15, 1, 900);
    return { ...FUNCTION_DEFAULTS, ...given };
  }

  function build(owner, deployment) {
    deployment.root = executor.unpack(Buffer.concat(deployment.chunks));
    deployment.variables = Object.fromEntries(
      [...owner.variables.values()].map(({ key, value }) => [key, value]),
    );
    if (!existsSync(join(deployment.root, deployment.entrypoint))) {
      Object.assign(deployment, { status: 'failed', buildLogs: 'Entrypoint not found' });
      return;
    }
    deployment.status = 'ready';
    if (deployment.activate) owner.deploymentId = deployment.$id;
  }

  return (
    new Hono()
      .post('/', (c) => {
        needKey(c, 'functions.write');
        const $id = checkId(c.get('body').functionId);
        if (functions.has($id)) fail(409, 'function_already_exists');
        const parts = { deploymentId: '', deployments: new Map(), variables: new Map() };
        functions.set($id, { ...stamps(), ...settings(c.get('body')), ...parts, $id });
        return c.json(shown(functions.get($id)), 201);
      })
      .get('/:id', (c) => c.json(shown(target(c, 'functions.read'))))
      .put('/:id', (c) => c.json(shown(Object.assign(target(c, 'functions.write'), settings(c.get('body'))))))

      .get('/:id/variables', (c) => {
        const variables = [...target(c, 'functions.read').variables.values()].map(shownVariable);
        return c.json({ total: variables.length, variables });
      })
      .post('/:id/variables', (c) => {
        const { variables, $id: resourceId } = target(c, 'functions.write');
        const { variableId, key, value, secret = true } = c.get('body');
        const $id = checkId(variableId);
        if ([...variables.values()].some((each) => each.key === key)) fail(409, 'variable_already_exists');
        variables.set($id, { ...stamps(), $id, key, value, secret, resourceType: 'function', resourceId });
        return c.json(shownVariable(variables.get($id)), 201);
      })
      .on(['PUT', 'DELETE'], '/:id/variables/:variableId', (c) => {
        const { variables } = target(c, 'functions.write');
        const variable = variables.get(c.req.param('variableId')) ?? fail(404, 'variable_not_found');
        if (c.req.method === 'PUT') {
          if (variable.secret && c.get('body').secret === false) fail(400, 'variable_cannot_unset_secret');
          return c.json(shownVariable(Object.assign(variable, c.get('body'))));
        }
        variables.delete(variable.$id);
        return c.body(null, 204);
      })

      // Above 5 MB the SDK sends the archive in pieces.
      .post('/:id/deployments', async (c) => {
        const owner = target(c, 'functions.write');
        const { code, activate } = c.get('body');
        const $id = c.req.header('x-appwrite-id') ?? uniqueId();
        const deployment = owner.deployments.get($id) ?? {
          ...stamps(),
          ...DEPLOYMENT_DEFAULTS,
          ...{ $id, resourceId: owner.$id, entrypoint: owner.entrypoint, activate: activate === 'true' },
          status: 'waiting',
          chunks: [],
        };
        owner.deployments.set($id, deployment);
        const start = Number(/\d+/.exec(c.req.header('content-range') ?? '0')[0]);
        deployment.chunks[start / (5 * 1024 * 1024)] = Buffer.from(await code.arrayBuffer());
        return c.json(shown(deployment), 202);
      })
      .get('/:id/deployments/:deploymentId', (c) => {
        const owner = target(c, 'functions.read');
        const deployment =
          owner.deployments.get(c.req.param('deploymentId')) ?? fail(404, 'deployment_not_found');
        const seen = shown(deployment);
        if (deployment.status === 'waiting') build(owner, deployment);
        return c.json(seen);
      })

      .post('/:id/executions', async (c) => {
        const functionId = c.req.param('id');
        const { body = '', path = '/', method = 'POST', headers = {} } = c.get('body');
        if (body.length > 10_485_760 || Object.keys(headers).some((name) => /^x-appwrite/i.test(name))) {
          fail(400, 'general_argument_invalid');
        }
        const output = await executor.execute(functionId, c.get('caller'), {
          method,
          url: path,
          headers,
          body,
        });
        const execution = {
          ...stamps(),
          ...blanks('deploymentId logs errors'),
          ...{ $id: uniqueId(), $permissions: [], functionId, trigger: 'http', duration: 0 },
          ...{ requestMethod: method, requestPath: path, requestHeaders: [] },
          status: output.statusCode >= 500 ? 'failed' : 'completed',
          responseStatusCode: output.statusCode,
          responseBody: Buffer.from(output.body).toString(),
          responseHeaders: Object.entries(output.headers).map(([name, value]) => ({ name, value })),
        };
        // Even when the Function failed.
        return c.json(execution, 201);
      })
  );
}
