import { build } from 'esbuild';

export async function bundleServer(outdir: string): Promise<void> {
  await build({
    entryPoints: ['server/src/main.ts'],
    outdir,
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    packages: 'external',
    alias: { '@sports-complex/contract': './contract/src/index.ts' },
  });
}
