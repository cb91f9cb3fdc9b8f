import type { FastifyInstance } from 'fastify';

/** Adds routes that take only this type of body, and get it as a `Buffer`. */
export async function withRawBodies(
  app: FastifyInstance,
  contentType: string,
  addRoutes: (scope: FastifyInstance) => void,
) {
  await app.register((scope, _options, done) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser(contentType, { parseAs: 'buffer' }, (_request, body, parsed) =>
      parsed(null, body),
    );
    addRoutes(scope);
    done();
  });
}
