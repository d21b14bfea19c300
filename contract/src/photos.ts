import { z } from 'zod';
import { line } from './fields';
import { defineRoutes } from './route';

/** The path that `POST /uploads` gave out. */
export const photoUrl = line('The photo', 200);

export const photoRoutes = defineRoutes({
  upload: {
    method: 'POST',
    path: '/uploads',
    summary: 'Upload a JPEG, PNG or WebP photo as the multipart field "file"',
    social: true,
    upload: { thing: 'photo', megabytes: 25 },
    reply: z.object({ url: z.string() }),
  },
});
