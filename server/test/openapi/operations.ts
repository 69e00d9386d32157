import {readFileSync} from 'node:fs';

interface Schema {
  $ref?: string;
  properties?: Record<string, Schema>;
  items?: Schema;
}

interface OperationObject {
  operationId: string;
  /** Empty for a public operation. */
  security?: [];
  parameters?: {in: 'path' | 'query'; name: string}[];
  requestBody?: {content: {'application/json': {schema: Schema}}};
}

export type Operation = OperationObject & {method: string; path: string};

const document: {
  paths: Record<string, Record<string, OperationObject>>;
  components: {schemas: Record<string, Schema>};
} = JSON.parse(
  readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'),
);

export const OPERATIONS: Operation[] = Object.entries(document.paths).flatMap(
  ([path, operationsByMethod]) =>
    Object.entries(operationsByMethod).map(([method, operation]) => ({
      ...operation,
      method: method.toUpperCase(),
      path,
    })),
);

function listSchemaFields(schema: Schema, keys: string[]): string[][] {
  const {properties = {}, items} = schema.$ref
    ? document.components.schemas[schema.$ref.split('/').at(-1)!]!
    : schema;
  return [
    keys,
    ...Object.entries(items ? {0: items} : properties).flatMap(([key, child]) =>
      listSchemaFields(child, [...keys, key]),
    ),
  ];
}

/** Lists each input of `operation` by its keys, such as `['body', 'answers', '0']`. */
export function listInputFields({parameters = [], requestBody}: Operation) {
  const bodySchema = requestBody?.content['application/json'].schema;
  return [
    ...parameters.map(parameter => [parameter.in, parameter.name]),
    ...(bodySchema ? listSchemaFields(bodySchema, ['body']) : []),
  ];
}
