import Ajv from 'ajv/dist/2020';
import addFormats from 'ajv-formats';
import { componentSchemas, type JsonSchema, type Operation } from '../support/openApi';
import type { ApiResponse } from './apiRequest';

const ajv = addFormats(new Ajv({ strict: false, allErrors: true }));
const validators = new Map<JsonSchema, ReturnType<typeof ajv.compile>>();

/** openapi.json allows unknown fields, so that clients accept later additions. A leaked column must still fail here. */
function forbidUnknownFields(schema: object): object {
  return JSON.parse(JSON.stringify(schema), (_key, value) =>
    value?.type === 'object' && value.properties ? { ...value, additionalProperties: false } : value,
  );
}

function listSchemaViolations(schema: JsonSchema, value: unknown) {
  const validate =
    validators.get(schema) ??
    ajv.compile(forbidUnknownFields({ ...schema, components: { schemas: componentSchemas } }));
  validators.set(schema, validate);
  validate(value);
  return (validate.errors ?? []).map(
    (error) => `${error.instancePath} ${error.message} ${JSON.stringify(error.params)}`,
  );
}

/** Lists how `response` differs from what openapi.json documents for `operation`. */
export function listContractViolations(operation: Operation, { status, contentType = '', text }: ApiResponse) {
  const documented = operation.responses[status] ?? (status >= 400 ? operation.responses.default : undefined);
  if (!documented) return [`status ${status} is not documented`];
  if (!documented.content) return text === '' ? [] : [`status ${status} is documented without a body`];

  const schema = documented.content[contentType]?.schema;
  if (!schema) return [`content type "${contentType}" is not documented for status ${status}`];
  if (!contentType.endsWith('json')) return [];

  const body = JSON.parse(text);
  if (status >= 400 && body.status !== status) return [`the problem has status ${body.status}, expected ${status}`];
  return listSchemaViolations(schema, body);
}
