import { createHash, randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import envPaths from 'env-paths';

export const ENCODER_NAME = 'Xenova/all-MiniLM-L6-v2';

const REVISION = '751bff37182d3f1213fa05d7196b954e230abad9';
const DOWNLOAD_TIMEOUT = 10 * 60_000;

/** Each file's SHA-256. */
export const ENCODER_FILES = {
  'onnx/model_quantized.onnx': 'afdb6f1a0e45b715d0bb9b11772f032c399babd23bfc31fed1c170afc848bdb1',
  'tokenizer.json': 'da0e79933b9ed51798a3ae27893d3c5fa4a201126cef75586296df9b4d2c62a0',
  'tokenizer_config.json': '9261e7d79b44c8195c1cada2b453e55b00aeb81e907a6664974b4d7776172ab3',
};

export type Source = { url: string; cache: string; hashes: Record<string, string> };

const HUGGING_FACE: Source = {
  url: `https://huggingface.co/${ENCODER_NAME}/resolve/${REVISION}`,
  cache: join(envPaths('sports-complex', { suffix: '' }).cache, ENCODER_NAME),
  hashes: ENCODER_FILES,
};

function hashOf(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}

/** The files that are missing from a folder, or aren't the pinned ones. */
async function lackingIn(folder: string, hashes: Source['hashes']): Promise<string[]> {
  const lacking: string[] = [];
  for (const [file, hash] of Object.entries(hashes)) {
    if ((await readFile(join(folder, file)).then(hashOf, () => null)) !== hash) lacking.push(file);
  }
  return lacking;
}

async function download({ url, cache, hashes }: Source, file: string, stop?: AbortSignal): Promise<void> {
  const signal = AbortSignal.any([AbortSignal.timeout(DOWNLOAD_TIMEOUT), ...(stop ? [stop] : [])]);
  const { host } = new URL(url);
  const reply = await fetch(`${url}/${file}`, { signal }).catch((cause: unknown) => {
    throw new Error(`${host} can't be reached.`, { cause });
  });
  if (!reply.ok) throw new Error(`${host} answered ${reply.status} for ${file}.`);
  const bytes = new Uint8Array(await reply.arrayBuffer());
  if (hashOf(bytes) !== hashes[file]) throw new Error(`${file} from ${host} is not the expected file.`);
  // Another server may be reading or fetching the same file.
  const [path, draft] = [join(cache, file), join(cache, randomUUID())];
  await mkdir(dirname(path), { recursive: true });
  await writeFile(draft, bytes);
  await rename(draft, path);
}

type Wanted = { ownFolder?: string; stop?: AbortSignal; source?: Source };

/** A folder with the checked files: the owner's, or else the cache, filled if need be. Errors are fit to show. */
export async function obtainEncoder({
  ownFolder,
  stop,
  source = HUGGING_FACE,
}: Wanted = {}): Promise<string> {
  const lacking = await lackingIn(ownFolder ?? source.cache, source.hashes);
  if (ownFolder && lacking.length > 0) {
    throw new Error(`ENCODER_DIR lacks ${lacking.join(' and ')} of ${ENCODER_NAME}, or has another version.`);
  }
  for (const file of lacking) await download(source, file, stop);
  return ownFolder ?? source.cache;
}
