// Saves the sample complex as this version's data set, which every later version must open whole.
import { version } from '../package.json';
import { writeBackup } from '../server/src/backups';
import { readSettings } from '../server/src/core/settings';
import { buildStandIn } from '../server/src/stand-in';

const file = `server/test/released/${version}.tar.gz`;
const { app, services } = await buildStandIn({
  settings: readSettings({}),
  empty: false,
  cannedAssistant: false,
});
await writeBackup(services, file).finally(() => app.close());
console.log(`Wrote ${file}`);
