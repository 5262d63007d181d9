import type { Endpoint } from '@safety/domain/common/endpoint';
import { z } from 'zod';

type JsonSchema = z.core.JSONSchema.JSONSchema;

function schemaOf(schema: z.ZodType, io: 'input' | 'output'): JsonSchema {
  return { ...z.toJSONSchema(schema, { io, unrepresentable: 'any' }), $schema: undefined };
}

function parametersOf({ path, query, method, access }: Endpoint): object[] {
  const text = { type: 'string' };
  const { properties = {}, required = [] } = query ? schemaOf(query, 'input') : {};
  const inOrganisation = !['public', 'account', 'operator'].includes(access);
  return [
    ...[...path.matchAll(/:(\w+)/g)].map(([, name]) => ({
      name,
      in: 'path',
      required: true,
      schema: text,
    })),
    ...Object.entries(properties).map(([name, schema]) => ({
      name,
      in: 'query',
      required: required.includes(name),
      schema,
    })),
    ...(inOrganisation ? [{ name: 'X-Org-Id', in: 'header', schema: text }] : []),
    ...(method === 'GET' ? [] : [{ name: 'Idempotency-Key', in: 'header', schema: text }]),
  ];
}

function requestBodyOf({ body, upload }: Endpoint): object | undefined {
  if (body) return { content: { 'application/json': { schema: schemaOf(body, 'input') } } };
  if (!upload) return undefined;
  const { properties, required = [] } = schemaOf(upload, 'input');
  const file = { type: 'string', format: 'binary', description: 'The last part' };
  const schema = {
    type: 'object',
    properties: { ...properties, file },
    required: [...required, 'file'],
  };
  return { content: { 'multipart/form-data': { schema } } };
}

function operationOf(endpoint: Endpoint): object {
  const { summary, access, response, produces = 'application/json', creates } = endpoint;
  return {
    summary,
    description: `Access: ${access}`,
    security: access === 'public' ? [] : [{ bearer: [] }],
    parameters: parametersOf(endpoint),
    requestBody: requestBodyOf(endpoint),
    responses: {
      [creates ? 201 : 200]: {
        description: 'Success',
        content: { [produces]: { schema: response && schemaOf(response, 'output') } },
      },
      default: { $ref: '#/components/responses/Refusal' },
    },
  };
}

export function describeApi(endpoints: Endpoint[], version: string): Record<string, unknown> {
  const paths: Record<string, Record<string, object>> = {};
  for (const endpoint of endpoints) {
    const path = `/api${endpoint.path.replace(/:(\w+)/g, '{$1}')}`;
    (paths[path] ??= {})[endpoint.method.toLowerCase()] = operationOf(endpoint);
  }
  const refusal = z.object({ code: z.string(), message: z.string(), field: z.string().optional() });
  return {
    openapi: '3.1.0',
    info: { title: 'Workplace Safety Inspection System', version },
    paths,
    components: {
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      responses: {
        Refusal: {
          description: 'A stable code, and a message in the language of Accept-Language',
          content: { 'application/json': { schema: schemaOf(refusal, 'output') } },
        },
      },
    },
  };
}
