import swagger from '@fastify/swagger';
import * as z from 'zod';

const jsonSchema = schema =>
  schema &&
  z.toJSONSchema(schema, {
    io: 'input',
    unrepresentable: 'any',
    target: 'openapi-3.0',
  });

function describe({ url, route: { config } }) {
  const { route } = config ?? {};
  if (!route) return { url, schema: { hide: true } };
  const open = route.roles === 'public';
  const parts = {
    params: jsonSchema(route.params),
    querystring: jsonSchema(route.query),
    body: jsonSchema(route.describedBody ?? route.body),
  };
  return {
    url,
    schema: {
      summary: route.summary,
      description: open
        ? 'Needs no sign-in.'
        : `Roles: ${route.roles.join(', ')}.`,
      security: open && !route.identify ? [] : [{ token: [] }],
      ...Object.fromEntries(
        Object.entries(parts).filter(([, schema]) => schema),
      ),
    },
  };
}

export async function serveOpenApi(app, version) {
  await app.register(swagger, {
    openapi: {
      info: { title: 'Pharma CRM', version },
      components: {
        securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform: describe,
  });
  app.get('/openapi.json', () => app.swagger());
}
