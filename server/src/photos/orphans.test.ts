import { readdirSync, utimesSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { DAY, MINUTE } from '@sports-complex/contract';
import { expect, it } from 'vitest';
import { uploadPicture } from '../../test/photos';
import { START, useServer } from '../../test/server';
import { orphanSweep } from './orphans';

const server = useServer();

it("deletes a file with no row, unless it is being uploaded or is another database's", async () => {
  const folder = join(server.dataDir, 'photos');
  const [orphan, uploading, foreign] = ['a', 'b', 'c'].map((letter) => `${letter.repeat(32)}.jpg`);
  function writeAt(name, sinceStart) {
    const time = new Date(Date.parse(START) + sinceStart);
    writeFileSync(join(folder, name), '');
    utimesSync(join(folder, name), time, time);
  }
  writeAt(foreign, -DAY);
  await orphanSweep.run(server.services);

  const recorded = basename(await uploadPicture(await server.addUser('Ana')));
  for (const name of [orphan, recorded, 'notes.txt']) writeAt(name, MINUTE);
  writeAt(uploading, 119 * MINUTE);
  await server.setClock(Date.parse(START) + 120 * MINUTE);
  await orphanSweep.run(server.services);

  expect(readdirSync(folder).sort()).toEqual([recorded, uploading, foreign, 'notes.txt'].sort());
});
