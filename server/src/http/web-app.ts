import helmet from '@fastify/helmet';
import serveStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { missing } from '../core/errors';

const HASHED_FILE = /[.-][0-9a-f]{32}(@\dx)?\.\w+(\.br|\.gz)?$/;
const NOT_A_PAGE = /^\/(api|_expo|assets)\//;

/** Serves the app's web build. Any other path is one of its screens, so a reload works everywhere. */
export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  await app.register(async (web) => {
    await web.register(helmet, {
      contentSecurityPolicy: {
        directives: {
          // A club's own network has plain HTTP.
          upgradeInsecureRequests: null,
          imgSrc: ["'self'", 'data:', 'blob:'],
          connectSrc: ["'self'", 'data:', 'blob:'],
        },
      },
      crossOriginOpenerPolicy: false,
      originAgentCluster: false,
      strictTransportSecurity: false,
    });
    await web.register(serveStatic, {
      root,
      wildcard: false,
      preCompressed: true,
      cacheControl: false,
      setHeaders(reply, path) {
        reply.header(
          'cache-control',
          HASHED_FILE.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
      },
    });
    web.get('/*', { schema: { hide: true } }, (request, reply) => {
      if (NOT_A_PAGE.test(request.url)) throw missing('address');
      return reply.sendFile('index.html');
    });
  });
}
