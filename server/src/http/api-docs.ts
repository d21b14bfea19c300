import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import { API_PREFIX } from '@sports-complex/contract';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

const RETRIES =
  'Any signed-in write takes an `Idempotency-Key` header. For a day, the same request with the same key gets its first answer and changes nothing more.';
const FILE_FORM = {
  type: 'object',
  required: ['file'],
  properties: { file: { type: 'string', format: 'binary' } },
};

export async function serveApiDocs(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      info: { title: 'Sports complex API', version: '1', description: RETRIES },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    transform(route) {
      const { schema, url } = jsonSchemaTransform(route);
      return { url, schema: route.schema?.consumes ? { ...schema, body: FILE_FORM } : schema };
    },
  });
  await app.register(swaggerUi, { routePrefix: `${API_PREFIX}/docs` });
}
