import type { Route } from '@sports-complex/contract';
import type { FastifyRequest } from 'fastify';
import { ApiError, malformed } from '../core/errors';
import { type Services, perServer } from '../core/services';

type Upload = NonNullable<Route['upload']>;
type Claim = { sender: string; bytes: number };

const MEGABYTE = 1024 * 1024;
/** Files are held in memory until they are answered. One sender's share leaves room for the others. */
const ROOM = { inAll: 150 * MEGABYTE, perSender: 50 * MEGABYTE };

const claimsOf = perServer(() => new Set<Claim>());

function hasRoom(claims: Claim[], room: number): boolean {
  return claims.reduce((sum, { bytes }) => sum + bytes, 0) <= room;
}

async function readFile(request: FastifyRequest, { thing, megabytes }: Upload): Promise<Buffer> {
  const bytes = await request
    .file({ limits: { fileSize: megabytes * MEGABYTE, files: 1, fields: 10, fieldSize: 1024 } })
    .then((part) => part?.toBuffer())
    .catch((error: unknown) => {
      if (!(error instanceof request.server.multipartErrors.RequestFileTooLargeError)) return undefined;
      throw new ApiError(413, 'too_large', `A ${thing} can be at most ${megabytes} MB.`);
    });
  if (!bytes) throw malformed(`Send the ${thing} as the multipart field "file".`, 'file');
  return bytes;
}

/** Reads a route's file and hands it to `handle`, or refuses at once when too much is already on its way in. */
export async function withUpload<T>(
  services: Services,
  request: FastifyRequest,
  upload: Upload,
  handle: (file: Buffer) => Promise<T>,
): Promise<T> {
  const claims = claimsOf(services);
  const claim = {
    sender: request.actor?.id ?? request.ip,
    bytes: Math.min(Number(request.headers['content-length'] ?? Infinity), upload.megabytes * MEGABYTE),
  };
  const all = [...claims, claim];
  const own = all.filter(({ sender }) => sender === claim.sender);
  if (!hasRoom(all, ROOM.inAll) || !hasRoom(own, ROOM.perSender))
    throw new ApiError(429, 'too_often', 'Too many files are on their way in. Try again in a moment.');
  claims.add(claim);
  try {
    return await handle(await readFile(request, upload));
  } finally {
    claims.delete(claim);
  }
}
