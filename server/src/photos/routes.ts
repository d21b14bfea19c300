import { mkdir } from 'node:fs/promises';
import serveStatic from '@fastify/static';
import { photoRoutes } from '@sports-complex/contract';
import { missing } from '../core/errors';
import { defineThrottle } from '../core/throttle';
import type { Feature } from '../http/feature';
import { PHOTO_FILE_NAME, PHOTO_PATH, photoFolder } from './files';
import { storePhoto, unusedPhotosExpire } from './library';

const limitUploads = defineThrottle({
  times: 60,
  perSeconds: 600,
  message: 'That was too many photos at once. Wait a few minutes and try again.',
});

export const photosFeature: Feature = {
  name: 'photos',
  deadlines: [unusedPhotosExpire],
  async extend(scope, { settings }) {
    const root = photoFolder(settings);
    await mkdir(root, { recursive: true });
    await scope.register(serveStatic, { root, serve: false, cacheControl: false });
    scope.get<{ Params: { name: string } }>(
      `${PHOTO_PATH}:name`,
      { schema: { hide: true } },
      ({ params }, reply) => {
        if (!PHOTO_FILE_NAME.test(params.name)) throw missing('photo');
        // Private, so that no shared cache keeps a photo after its deletion.
        return reply
          .headers({
            'cache-control': 'private, max-age=604800, immutable',
            'x-content-type-options': 'nosniff',
          })
          .sendFile(params.name);
      },
    );
  },
  routes(route, services) {
    route(photoRoutes.upload, async ({ actor, file }) => {
      await limitUploads(services, actor.id);
      return { url: await storePhoto(services, actor.id, file) };
    });
  },
};
