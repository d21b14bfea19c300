import { once } from 'node:events';
import { request } from 'node:http';
import { expect, test } from 'vitest';
import { picture, upload } from '../../test/photos';
import { eventually } from '../../test/process';
import { useServer } from '../../test/server';

const server = useServer();

/** Promises a full-sized photo, sends its first bytes and then nothing. */
function stall({ token }) {
  const headers = {
    authorization: `Bearer ${token}`,
    'content-type': 'multipart/form-data; boundary=x',
    'content-length': 25 * 1024 * 1024,
  };
  const call = request(`${server.origin}/api/v1/uploads`, { method: 'POST', headers, agent: false });
  call
    .on('error', () => {})
    .write('--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nstart');
}

test('uploads that stall take only their share of the room, and give it back when they time out', async () => {
  const [ana, bo] = [await server.addUser('Ana'), await server.addUser('Bo')];
  const jpeg = await picture().jpeg().toBuffer();
  for (let count = 0; count < 2; count++) {
    stall(ana);
    await once(server.app.server, 'request');
  }
  await ana.get('/me');
  expect((await upload(bo, jpeg)).status).toBe(200);
  expect((await upload(ana, jpeg)).status).toBe(429);

  expect(server.app.server.requestTimeout).toBe(70_000);
  Object.assign(server.app.server, { requestTimeout: 1, headersTimeout: 1 });
  await eventually(async () => expect((await upload(ana, jpeg)).status).toBe(200));
});
