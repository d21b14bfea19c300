import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';

export const picture = (width = 40, height = 30) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

export const upload = (member, bytes) => member.upload('/uploads', bytes);

export const uploadPicture = async (member) =>
  (await upload(member, await picture().jpeg().toBuffer())).body.url;

export const photoFilesOf = (server) => readdirSync(join(server.dataDir, 'photos'));
