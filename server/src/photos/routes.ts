import { mkdir } from 'node:fs/promises';
import multipart from '@fastify/multipart';
import serveStatic from '@fastify/static';
import { photoRoutes } from '@sports-complex/contract';
import type { FastifyRequest } from 'fastify';
import { ApiError, malformed, missing } from '../core/errors';
import { defineThrottle } from '../core/throttle';
import type { Feature } from '../http/feature';
import { PHOTO_FILE_NAME, PHOTO_PATH, photoFolder } from './files';
import { storePhoto, unusedPhotosExpire } from './library';

const MAX_MEGABYTES = 25;

const limitUploads = defineThrottle({
  times: 60,
  perSeconds: 600,
  message: 'That was too many photos at once. Wait a few minutes and try again.',
});

async function readUpload(request: FastifyRequest): Promise<Buffer> {
  const bytes = await request
    .file()
    .then((part) => part?.toBuffer())
    .catch((error: unknown) => {
      if (!(error instanceof request.server.multipartErrors.RequestFileTooLargeError)) return undefined;
      throw new ApiError(413, 'too_large', `A photo can be at most ${MAX_MEGABYTES} MB.`);
    });
  if (!bytes) throw malformed('Send the photo as the multipart field "file".', 'file');
  return bytes;
}

export const photosFeature: Feature = {
  name: 'photos',
  deadlines: [unusedPhotosExpire],
  async extend(scope, { settings }) {
    const root = photoFolder(settings);
    await mkdir(root, { recursive: true });
    await scope.register(multipart, {
      limits: { fileSize: MAX_MEGABYTES * 1024 * 1024, files: 1, fields: 10, fieldSize: 1024 },
    });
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
    route(photoRoutes.upload, async ({ actor, request }) => {
      await limitUploads(services, actor.id);
      return { url: await storePhoto(services, actor.id, await readUpload(request)) };
    });
  },
};
