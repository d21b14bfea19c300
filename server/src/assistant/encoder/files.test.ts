import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { beforeEach, expect, it } from 'vitest';
import { obtainEncoder } from './files';

let source, hub, served, requests;
beforeEach(async () => {
  [served, requests] = ['weights', 0];
  hub = createServer((_, reply) => (requests++, reply.end(served))).listen(0, '127.0.0.1');
  await once(hub, 'listening');
  source = {
    url: `http://127.0.0.1:${hub.address().port}`,
    cache: mkdtempSync(join(tmpdir(), 'sports-complex-encoder-')),
    hashes: { 'onnx/model.onnx': createHash('sha256').update('weights').digest('hex') },
  };
  return () => (hub.close(), rmSync(source.cache, { recursive: true }));
});

it('fetches once, and again only if the copy is damaged', async () => {
  const file = join(await obtainEncoder({ source }), 'onnx/model.onnx');
  await obtainEncoder({ source });
  expect(requests).toBe(1);
  writeFileSync(file, 'weig');
  await obtainEncoder({ source });
  expect(readFileSync(file, 'utf8')).toBe('weights');
});

it('keeps no file that differs from the pinned one', async () => {
  served = 'something else';
  await expect(obtainEncoder({ source })).rejects.toThrow('is not the expected file');
  expect(readdirSync(source.cache)).toEqual([]);
});

it('says that there is no network', async () => {
  await once(hub.close(), 'close');
  await expect(obtainEncoder({ source })).rejects.toThrow("can't be reached");
});

it("only reads the owner's folder, and names what it lacks", async () => {
  await expect(obtainEncoder({ source, ownFolder: source.cache })).rejects.toThrow('lacks onnx/model.onnx');
  expect(requests).toBe(0);
});
