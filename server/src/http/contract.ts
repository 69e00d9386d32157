import {z} from '@hono/zod-openapi';
import {errorResponseSchema} from './errors.ts';

interface JsonContent<Schema> {
  content: {'application/json': {schema: Schema}};
}

export function describeJsonBody<Schema extends z.ZodType>(
  schema: Schema,
): JsonContent<Schema> & {required: true} {
  return {content: {'application/json': {schema}}, required: true};
}

export function describeJsonResponse<Schema extends z.ZodType>(
  schema: Schema,
  description: string,
): JsonContent<Schema> & {description: string} {
  return {content: {'application/json': {schema}}, description};
}

export const errorResponses = {
  '4XX': describeJsonResponse(errorResponseSchema, 'The request was refused.'),
  '5XX': describeJsonResponse(
    errorResponseSchema,
    'The server or a service that it depends on failed.',
  ),
};

export const idParamsSchema = z.object({id: z.uuid().toLowerCase()});
export const timestampSchema = z.iso.datetime();
export const deviceTimestampSchema = timestampSchema.refine(
  timestamp => Date.parse(timestamp) >= 0,
  'Expected a time after 1970',
);
export const localDateSchema = z.iso.date();
