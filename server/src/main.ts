#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { program } from 'commander';
import { buildApp } from './app';
import { readSettings } from './core/settings';
import { openEmbedded } from './db/embedded';
import { openPostgres } from './db/postgres';
import { buildStandIn } from './stand-in';

const webRoot = fileURLToPath(new URL('../web', import.meta.url));
const settings = readSettings(process.env);

program.command('start').action(async () => {
  const database = settings.DATABASE_URL
    ? openPostgres(settings.DATABASE_URL)
    : await openEmbedded(settings.DATA_DIR);
  const { app } = await buildApp({ settings, database, webRoot });
  console.log(await app.listen({ port: settings.PORT, host: settings.HOST ?? '0.0.0.0' }));
});

program
  .command('demo')
  .option('--empty')
  .option('--canned-assistant')
  .action(
    async ({ empty = false, cannedAssistant = false }: { empty?: boolean; cannedAssistant?: boolean }) => {
      const { app } = await buildStandIn({ settings, webRoot, empty, cannedAssistant });
      console.log(await app.listen({ port: settings.PORT, host: settings.HOST ?? '127.0.0.1' }));
    },
  );

await program.parseAsync();
