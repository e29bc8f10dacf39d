// Responses generated from the OpenAPI file: every list has one item and every field a value.
import mapValues from 'lodash/mapValues';

import { createDefaultString, OPERATIONS, resolveReference } from '../../dev/memory-server/openApi';
import { server } from './app';
import { SAMPLE_ID } from './sampleId';

const DEFAULT_FIELDS = { nextCursor: null, path: 'M10 10L90 90', isArchived: false };

function createString(schema) {
  if (schema.format === 'uuid') return SAMPLE_ID;
  if (schema.format) return createDefaultString(schema);
  return schema.pattern ? '12' : 'Sample';
}

function createSample(schema, fields, fieldValue) {
  if (schema.$ref) return createSample(resolveReference(schema), fields, fieldValue);
  const variants = schema.anyOf ?? schema.oneOf;
  if (variants) return fieldValue === null ? null : createSample(variants[0], fields, fieldValue);
  if (schema.enum) return schema.enum.includes(fieldValue) ? fieldValue : schema.enum[0];
  if (schema.type === 'array') return fieldValue ?? [createSample(schema.items, fields)];
  if (schema.type === 'object') {
    return mapValues(schema.properties, (field, name) => createSample(field, fields, fields[name]));
  }
  const typeSample = { boolean: true, integer: 1, number: 1 }[schema.type];
  return fieldValue ?? schema.const ?? typeSample ?? createString(schema);
}

/** Answers every read with a sample. `fields` sets values by name, where a schema allows them. */
export function serveSampleResponses(fields) {
  for (const { operationId, method, responseSchema } of OPERATIONS) {
    if (responseSchema && (method === 'GET' || operationId.startsWith('preview_'))) {
      server.setHandler(operationId, () =>
        createSample(responseSchema, { ...DEFAULT_FIELDS, ...fields }),
      );
    }
  }
}
