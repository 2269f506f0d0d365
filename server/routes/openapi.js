import { z } from 'zod';

import { refusal } from './answers.js';
import { ROUTES } from './index.js';

const PATH_PARAMETER = /:(\w+)/g;

function jsonSchemaOf(schema, io) {
  const { $schema, ...described } = z.toJSONSchema(schema, { io, unrepresentable: 'any' });
  return described;
}

const contentOf = (schema, io, type = 'application/json') => ({
  content: { [type]: { schema: jsonSchemaOf(schema, io) } },
});

function parametersOf(route) {
  const { path, input } = route;
  const inPath = [...path.matchAll(PATH_PARAMETER)].map(([, name]) => ({
    name,
    in: 'path',
    required: true,
    schema: { type: 'string' },
  }));
  const query = route.inQuery && input ? jsonSchemaOf(input, 'input').properties : {};
  const inQuery = Object.entries(query).map(([name, schema]) => ({ name, in: 'query', schema }));
  return [...inPath, ...inQuery];
}

function responsesOf({ answer, creates, send }) {
  const content = answer && contentOf(answer, 'output');
  return {
    [answer || send ? 200 : 204]: { description: creates ? 'Made before' : 'Done', ...content },
    ...(creates && { 201: { description: 'Made', ...content } }),
    default: { $ref: '#/components/responses/refusal' },
  };
}

const operationOf = (route) => ({
  tags: [route.group],
  summary: route.summary,
  security: route.access === 'public' ? [] : [{ session: [] }],
  parameters: parametersOf(route),
  requestBody:
    !route.inQuery && route.input ? contentOf(route.input, 'input', route.bodyType) : undefined,
  responses: responsesOf(route),
});

export function describeApi(version) {
  const paths = {};
  for (const route of ROUTES) {
    const path = route.path.replace(PATH_PARAMETER, '{$1}');
    paths[path] = { ...paths[path], [route.method]: operationOf(route) };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Ski Buddy', version },
    paths,
    components: {
      securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
      responses: { refusal: { description: 'Refused', ...contentOf(refusal, 'output') } },
    },
  };
}
