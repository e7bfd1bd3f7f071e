import { findReference } from '@carb-diary/foods/test/reference-data';
import { Ajv } from 'ajv';
import { readFileSync } from 'node:fs';

const FOLDER = findReference('appwrite-1.8.1');

/** Calls that the SDK has and that version 1.8.1 of the API, which the files describe, had not. */
const NEWER_ROUTES = /^\/(project|proxy)\/|\/columns\/(varchar|longtext)$/;
const NEWER_FIELDS = ['variableId'];

export const hasOpenApi = FOLDER !== null;

function loadApi(side: 'client' | 'server') {
  // Columns of several types fit the same reply, and a discriminator that Ajv cannot read tells them apart.
  const text = readFileSync(`${FOLDER}/openapi-${side}.json`, 'utf8').replaceAll('"oneOf"', '"anyOf"');
  const { paths, components } = JSON.parse(text, (key, value) =>
    /^(x-)?example$/.test(key) ? undefined : value,
  );
  const ajv = new Ajv({ strict: false, validateFormats: false, validateSchema: false });
  ajv.addSchema({ components }, 'api');
  const validators = new Map();
  const routes = Object.entries(paths)
    .map(([path, methods]) => ({
      path,
      methods,
      pattern: new RegExp(`^${path.replace(/{\w+}/g, '[^/]+')}$`),
    }))
    .sort((a, b) => a.path.split('{').length - b.path.split('{').length);

  function mismatch(schema, value): string[] {
    if (!validators.has(schema)) {
      validators.set(schema, ajv.compile(JSON.parse(JSON.stringify(schema).replaceAll('"#/', '"api#/'))));
    }
    const validate = validators.get(schema);
    return validate(value) ? [] : [ajv.errorsText(validate.errors)];
  }
  return { routes, mismatch };
}

const apis = {};

/** How one call and its reply depart from Appwrite's published description. Empty when they do not. */
export function departures({ withKey, method, path, query, body, status, reply }): string[] {
  if (NEWER_ROUTES.test(path)) return [];
  const side = withKey ? 'server' : 'client';
  const { routes, mismatch } = (apis[side] ??= loadApi(side));
  const verb = method.toLowerCase();
  const operation = routes.find(({ pattern, methods }) => methods[verb] && pattern.test(path))?.methods[verb];
  if (!operation) return ['no such operation'];

  const parameters = (operation.parameters ?? []).map(({ name }) => name);
  const content = operation.requestBody?.content ?? {};
  const { schema } = content['application/json'] ?? content['multipart/form-data'] ?? {};
  const fields = [...Object.keys(schema?.properties ?? {}), ...NEWER_FIELDS];
  const unknown = [
    ...query.filter((name) => !parameters.includes(name.replace(/\[\d+]$/, ''))),
    ...Object.keys(body).filter((name) => !fields.includes(name)),
  ];
  const problems = unknown.map((name) => `unknown parameter ${name}`);
  if (content['application/json']) problems.push(...mismatch(schema, body));
  if (status >= 400) return problems;

  const response = operation.responses[status];
  if (!response) return [...problems, `unexpected status ${status}`];
  const replySchema = response.content?.['application/json']?.schema;
  // The files describe only one of the two replies of this route: a row, and not a list of them.
  return replySchema && !body.rows ? [...problems, ...mismatch(replySchema, reply)] : problems;
}
