import { randomBytes } from 'node:crypto';
import { crc32 } from 'node:zlib';
import { DAY } from '@sports-complex/contract';
import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';
import { photoFilesOf, picture, upload, uploadPicture } from '../../test/photos';
import { START, useServer } from '../../test/server';
import { write } from '../core/write';
import { MAX_PHOTOS_PER_MEMBER, removePhoto, requireOwnPhoto } from './library';

const server = useServer();
let ana;
beforeEach(async () => void (ana = await server.addUser('Ana')));

const download = (url) => fetch(server.origin + url);
const statusOf = async (url) => (await download(url)).status;

/** A small PNG whose header claims another size. */
async function pngClaiming(width, height) {
  const png = await picture().png().toBuffer();
  png.writeUInt32BE(width, 16);
  png.writeUInt32BE(height, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

async function jpegClaiming(width, height, { progressive = false } = {}) {
  const jpeg = await picture().jpeg({ progressive }).toBuffer();
  const frame = jpeg.indexOf(Buffer.from([0xff, progressive ? 0xc2 : 0xc0]));
  jpeg.writeUInt16BE(height, frame + 5);
  jpeg.writeUInt16BE(width, frame + 7);
  return jpeg;
}

describe('an upload', () => {
  it('of a large, rotated phone photo comes out upright, small and without its location', async () => {
    const original = await sharp(randomBytes(4000 * 3000 * 3), {
      raw: { width: 4000, height: 3000, channels: 3 },
    })
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '23/1 33/1 0/1' } })
      .jpeg({ quality: 97 })
      .toBuffer();
    expect(original.length).toBeGreaterThan(12e6);

    const { url } = (await upload(ana, original)).body;
    expect(url).toMatch(/\/[0-9a-f]{32}\.jpg$/);
    const reply = await download(url);
    expect(reply.headers.get('content-type')).toBe('image/jpeg');
    const { width, height, size, exif } = await sharp(await reply.arrayBuffer()).metadata();
    expect({ width, height, exif }).toEqual({ width: 960, height: 1280, exif: undefined });
    expect(size).toBeLessThan(600_000);
  });

  it.each(['png', 'webp'] as const)('can be a %s', async (format) => {
    expect((await upload(ana, await picture().toFormat(format).toBuffer())).status).toBe(200);
  });

  it.each([
    ['an empty file', 422, () => Buffer.alloc(0)],
    ['text', 422, () => Buffer.from('not a photo')],
    ['a drawing', 422, () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['half a JPEG', 422, async () => (await picture(2000, 2000).jpeg().toBuffer()).subarray(0, 9000)],
    ['too many bytes', 413, () => Buffer.alloc(26 * 1024 * 1024)],
    ['too many pixels', 413, () => jpegClaiming(12_000, 12_000)],
    ['a large progressive JPEG', 413, () => jpegClaiming(10_000, 10_000, { progressive: true })],
    ['a large PNG', 413, () => pngClaiming(6000, 6000)],
    ['a very long strip', 413, () => pngClaiming(1_000_000, 10)],
  ])('of %s is refused with %i, and leaves no file', async (_, status, make) => {
    const before = photoFilesOf(server);
    expect(await upload(ana, await make())).toMatchObject({
      status,
      body: { message: expect.stringContaining('photo') },
    });
    expect(photoFilesOf(server)).toEqual(before);
  });

  it.each([
    ['application/json', '{}'],
    ['multipart/form-data', 'no boundary'],
    ['multipart/form-data; boundary=x', '--x--'],
    [
      'multipart/form-data; boundary=x',
      '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ncut',
    ],
  ])('as %s with no whole file is malformed', async (type, body) => {
    expect((await ana.post('/uploads', body, { 'content-type': type })).status).toBe(400);
  });

  it('is refused past the limit for one member', async () => {
    const kept = Array.from({ length: MAX_PHOTOS_PER_MEMBER }, (_, n) => ({
      url: `/${n}`,
      user_id: ana.id,
      created_at: START,
    }));
    await write(server.services, (tx) => tx.db.insertInto('photos').values(kept).execute());
    const before = photoFilesOf(server);
    expect((await upload(ana, await picture().png().toBuffer())).body.code).toBe('photo_limit');
    expect(photoFilesOf(server)).toEqual(before);
  });
});

describe('a stored photo', () => {
  it('can be used only by the member who uploaded it', async () => {
    const bo = await server.addUser('Bo');
    for (const photo_url of [await uploadPicture(ana), 'https://example.com/a.jpg']) {
      expect((await bo.patch('/me', { photo_url })).body.code).toBe('unknown_photo');
    }
  });

  it('is deleted when it is replaced', async () => {
    const [first, second] = [await uploadPicture(ana), await uploadPicture(ana)];
    for (const photo_url of [first, first, second]) await ana.patch('/me', { photo_url });
    expect([await statusOf(first), await statusOf(second)]).toEqual([404, 200]);
  });

  it('stays while any place shows it', async () => {
    const url = await uploadPicture(ana);
    await ana.patch('/me', { photo_url: url });
    await write(server.services, (tx) => requireOwnPhoto(tx, ana.id, url));
    await ana.patch('/me', { photo_url: null });
    expect(await statusOf(url)).toBe(200);
    await write(server.services, (tx) => removePhoto(tx, url));
    expect(await statusOf(url)).toBe(404);
  });

  it('is deleted after a day if nothing shows it', async () => {
    const [shown, abandoned] = [await uploadPicture(ana), await uploadPicture(ana)];
    await ana.patch('/me', { photo_url: shown });
    await server.setClock(Date.parse(START) + DAY);
    expect([await statusOf(shown), await statusOf(abandoned)]).toEqual([200, 404]);
  });

  it.each(['', '..%2Fdatabase', '%00.jpg'])('is not found under the name "%s"', async (name) => {
    expect(await statusOf(`/api/v1/photos/${name}`)).toBe(404);
  });
});
