#!/usr/bin/env node
import { program } from 'commander';
import { description, version } from '../../package.json';
import { explain } from './cli/explain';
import { type Settings, readSettings } from './core/settings';

// Each command is imported when it runs, so that --help and a bad setting answer at once.

const SETTINGS_HELP = `
Settings are environment variables:
  PORT          port to listen on (3000)
  HOST          address to listen on (127.0.0.1: this machine only)
  PUBLIC_URL    address at which members reach it, like https://courts.example.com
  DATA_DIR      folder for the database, photos and backups (./data)
  DATABASE_URL  a PostgreSQL database to use in place of the embedded one
  SMTP_URL      mail server, like smtps://user:password@host
docs/operations.md lists the rest.`;

const settings = (): Settings => readSettings(process.env);

program.name('sports-complex').description(description).version(version).addHelpText('after', SETTINGS_HELP);

program
  .command('start')
  .description('serve the API and the web app, with data on disk')
  .action(async () => (await import('./cli/start')).start(settings()));

program
  .command('demo')
  .description('serve a sample complex from memory; nothing is saved')
  .option('--empty', 'start with no data, and set-up code 000000', false)
  .option('--canned-assistant', 'give the assistant one fixed reply', false)
  .action(async (options) => (await import('./cli/demo')).demo(settings(), options));

program
  .command('backup')
  .description('save the data and photos to one file, also while the server is running')
  .argument('[file]', 'where to write it (default: the backups folder)')
  .action(async (file) => (await import('./cli/backup')).backup(settings(), file));

program
  .command('restore')
  .description('load a backup, while the server is stopped')
  .argument('<file>', 'a backup from this version or an earlier one')
  .option('--replace', 'replace existing data, after backing it up', false)
  .action(async (file, options) => (await import('./cli/restore')).restore(settings(), file, options));

program
  .command('restore-access')
  .description('make an account staff and print a sign-in code for it')
  .argument('<email>', "the account's e-mail address")
  .action(async (email) => (await import('./cli/restore-access')).restoreAccess(settings(), email));

await program.parseAsync().catch((error: unknown) => {
  console.error(explain(error) ?? error);
  process.exit(1);
});
