import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import mapValues from 'lodash/mapValues';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { PAYLOAD_SCHEMAS, pendingWriteSchema } from '../../domain/writes/write';
import { version } from '../../package.json';
import { setUpServer } from '../support/setUpServer';

let fastify;
setUpServer({ configure: registerSwagger });

async function registerSwagger(instance) {
  fastify = instance;
  const writeSchemas = { PendingWrite: pendingWriteSchema, ...PAYLOAD_SCHEMAS };
  await fastify.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Stamproll API',
        version,
        description:
          'A tag names who may call the route. A schema named <collection>.<op> is the payload of that PendingWrite.',
      },
      components: {
        securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
        schemas: mapValues(writeSchemas, (schema) => z.toJSONSchema(schema, { io: 'input' })),
      },
    },
    transform(input) {
      const access = input.route.config?.access ?? 'owner';
      const { schema, url } = jsonSchemaTransform(input);
      return {
        url,
        schema: {
          ...schema,
          tags: [access],
          security: access === 'public' ? [] : [{ bearer: [] }],
        },
      };
    },
  });
}

// `npm run docs:api` runs this test in update mode to rewrite the file.
test('docs/openapi.json matches the route schemas', async () => {
  await expect(`${JSON.stringify(fastify.swagger(), null, 2)}\n`).toMatchFileSnapshot(
    '../../docs/openapi.json',
  );
});
