import swagger from '@fastify/swagger';
import { errorSchema } from '@renolark/contract';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import serverPackage from '../package.json' with { type: 'json' };
import type { Api } from './feature';

/** Serves `GET /openapi.json`, generated from the schemas of the routes that are registered afterwards. */
export async function registerOpenApi(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Renolark API', version: serverPackage.version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform(document) {
      const security = document.route.config?.isPublic ? [] : [{ bearer: [] }];
      const schema = { ...document.schema, ...document.route.config?.documentedSchema };
      const successResponse = schema.response ?? { 200: z.unknown() };
      const response = { ...successResponse, '4xx': errorSchema, '5xx': errorSchema };
      return jsonSchemaTransform({ ...document, schema: { ...schema, security, response } });
    },
  });
  api.get('/openapi.json', { config: { isPublic: true } }, () => api.swagger());
}
