// Routes and schemas from the real server's OpenAPI file.
import { randomUUID } from 'node:crypto';

import Ajv from 'ajv/dist/2020';
import addFormats from 'ajv-formats';

import document from '../../server/openapi.json';

const ajv = addFormats(new Ajv({ strict: false, validateSchema: false }));
ajv.addSchema({ components: document.components }, 'openapi');
const validators = new Map();

function getJsonSchema(message) {
  return message?.content?.['application/json']?.schema;
}

export const OPERATIONS = Object.entries(document.paths).flatMap(([route, operationsByMethod]) =>
  Object.entries(operationsByMethod).map(([method, operation]) => {
    const status = Object.keys(operation.responses).find((code) => code.startsWith('2'));
    return {
      operationId: operation.operationId,
      method: method.toUpperCase(),
      route,
      pattern: new RegExp(`^${route.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`),
      queryNames: (operation.parameters ?? [])
        .filter((item) => item.in === 'query')
        .map(({ name }) => name),
      isPublic: !operation.security,
      status: Number(status),
      requestSchema: getJsonSchema(operation.requestBody),
      responseSchema: getJsonSchema(operation.responses[status]),
    };
  }),
);

/** Returns why `value` does not match `schema`, or null if it does. */
export function findSchemaViolation(schema, value) {
  if (!validators.has(schema)) {
    validators.set(
      schema,
      ajv.compile(JSON.parse(JSON.stringify(schema).replaceAll('"#/', '"openapi#/'))),
    );
  }
  const validate = validators.get(schema);
  return validate(value)
    ? null
    : `${ajv.errorsText(validate.errors)} ${JSON.stringify(validate.errors[0].params)}`;
}

export function resolveReference({ $ref }) {
  return document.components.schemas[$ref.split('/').at(-1)];
}

export function createDefaultString({ format, pattern }) {
  if (format === 'uuid') return randomUUID();
  if (format === 'date-time') return new Date().toISOString();
  if (format === 'date') return new Date().toLocaleDateString('sv', { timeZone: 'Europe/Warsaw' });
  return pattern ? '0' : '';
}

/** Returns `value` with a neutral default for each required field that it lacks. */
export function fillDefaults(schema, value) {
  if (schema.$ref) return fillDefaults(resolveReference(schema), value);
  const variants = schema.anyOf ?? schema.oneOf;
  if (variants) {
    const isNull = (value ?? null) === null && variants.some(({ type }) => type === 'null');
    return isNull ? null : fillDefaults(variants[0], value);
  }
  if (schema.type === 'array') return (value ?? []).map((item) => fillDefaults(schema.items, item));
  if (schema.type === 'object') {
    const fields = Object.entries(schema.properties ?? {})
      .filter(([name]) => schema.required?.includes(name) || value?.[name] !== undefined)
      .map(([name, fieldSchema]) => [name, fillDefaults(fieldSchema, value?.[name])]);
    return { ...value, ...Object.fromEntries(fields) };
  }
  const typeDefault = { boolean: false, integer: 0, number: 0 }[schema.type];
  return value ?? schema.const ?? schema.enum?.[0] ?? typeDefault ?? createDefaultString(schema);
}
