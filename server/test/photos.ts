import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';

export const picture = (width = 40, height = 30) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

/** Sends bytes to `POST /uploads`, as a browser's form does. */
export async function upload(member, bytes) {
  const form = new FormData();
  form.set('file', new Blob([bytes]), 'photo.jpg');
  const encoded = new Response(form);
  const headers = { 'content-type': encoded.headers.get('content-type') };
  return member.post('/uploads', Buffer.from(await encoded.arrayBuffer()), headers);
}

export const uploadPicture = async (member) =>
  (await upload(member, await picture().jpeg().toBuffer())).body.url;

export const photoFilesOf = (server) => readdirSync(join(server.dataDir, 'photos'));
