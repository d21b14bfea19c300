import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { deserialize, serialize } from 'node:v8';
import { format } from 'prettier';
import { type Meaning, loadEncoder, obtainEncoder } from '../server/src/assistant/encoder';
import { readExamples } from '../server/src/assistant/understand/training/examples';
import { trainHeads } from '../server/src/assistant/understand/training/train-heads';

const HEADS_FILE = 'server/src/assistant/understand/meaning-heads.json';
/** Reading every example takes minutes, so only new ones are read on the next run. */
const MEANINGS_FILE = 'dist/example-meanings.bin';

const encoder = await loadEncoder(await obtainEncoder({ ownFolder: process.env.ENCODER_DIR }));
const meanings: Map<string, Meaning> = existsSync(MEANINGS_FILE)
  ? deserialize(readFileSync(MEANINGS_FILE))
  : new Map();

const heads = await trainHeads(readExamples(), async (text) => {
  if (!meanings.has(text)) meanings.set(text, await encoder.read(text));
  return meanings.get(text)!;
});

mkdirSync('dist', { recursive: true });
writeFileSync(MEANINGS_FILE, serialize(meanings));
writeFileSync(HEADS_FILE, await format(JSON.stringify(heads), { parser: 'json', printWidth: 110 }));
