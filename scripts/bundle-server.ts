import { copyFileSync, writeFileSync } from 'node:fs';
import { basename, dirname, join, relative } from 'node:path';
import { fileURLToPath } from 'node:url';
import { serialize } from 'node:v8';
import { build } from 'esbuild';
import { MODEL_FILE } from '../server/src/assistant/understand/trained-model';
import { filesUnder, whenChanged } from './when-changed';

const MODEL = relative('.', fileURLToPath(MODEL_FILE));

async function trainAssistant(): Promise<void> {
  console.error('Training the assistant. This takes under a minute, once.');
  const { trainModel } = await import('../server/src/assistant/understand/training/train');
  writeFileSync(MODEL, serialize(trainModel()));
}

export async function bundleServer(outdir: string): Promise<void> {
  const examples = filesUnder('server/src/assistant/abilities').filter((file) => file.endsWith('.txt'));
  await whenChanged([dirname(MODEL), ...examples], MODEL, trainAssistant);
  await build({
    entryPoints: ['server/src/main.ts', 'server/src/**/*.worker.ts'],
    // Flat, so that a worker's file is beside whichever module starts it.
    entryNames: '[name]',
    outdir,
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    packages: 'external',
    alias: { '@sports-complex/contract': './contract/src/index.ts' },
  });
  copyFileSync(MODEL, join(outdir, basename(MODEL)));
}
