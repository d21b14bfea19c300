import { resolve } from 'node:path';
import { Command } from 'commander';
import { type Case, readCases, readSplit } from './cases';
import { type Result, startRunner } from './runner';

const TIMED_SEARCHES = 300;

const command = new Command('eval:assistant')
  .description("Scores the built-in assistant over the socket, on the project's cases and on any files given")
  .argument('[files...]', 'JSON Lines files of conversations, date phrases or out-of-scope messages')
  .option(
    '--only <parts>',
    'which of dev, unseen, files and speed to run, with commas between',
    'dev,unseen,files,speed',
  )
  .option('--show-unseen-misses', 'list the misses of the unseen split, after which it is unseen no longer')
  .parse();
const options = command.opts<{ only: string; showUnseenMisses?: boolean }>();
const parts = options.only.split(',');

function score(results: Result[]): string {
  const right = results.filter(({ miss }) => miss === null).length;
  return `${right}/${results.length} (${((100 * right) / results.length).toFixed(1)}%)`;
}

const runner = await startRunner();

async function report(name: string, cases: Case[], showMisses: boolean): Promise<void> {
  const results: Result[] = [];
  for (const testCase of cases) results.push(await runner.run(testCase));
  console.log(`\n${name}: ${score(results)}`);
  if (!showMisses) return;
  for (const kind of new Set(results.map((result) => result.kind))) {
    const ofKind = results.filter((result) => result.kind === kind);
    console.log(`  ${kind}: ${score(ofKind)}`);
    for (const { miss } of ofKind) if (miss) console.log(`  ✗ ${miss}`);
  }
}

if (parts.includes('dev')) await report('Development cases', readSplit('dev'), true);
if (parts.includes('unseen'))
  await report('Unseen conversations', readSplit('unseen'), options.showUnseenMisses ?? false);
for (const file of parts.includes('files') ? command.args : []) {
  await report(file, readCases(resolve(process.env.INIT_CWD ?? '.', file)), true);
}
if (parts.includes('speed')) {
  const times = await runner.timeSearches(TIMED_SEARCHES);
  const at = (share: number): string => `${times[Math.ceil(share * times.length) - 1]?.toFixed(0)} ms`;
  console.log(`\nWeek-long search, 40 courts, ${times.length} replies: median ${at(0.5)}, p99 ${at(0.99)}`);
}

const { cards, unfreeCards, hasWritten } = await runner.finish();
console.log(`\nCards for a slot that wasn't free: ${unfreeCards} of ${cards} cards`);
console.log(`Writes outside the chat: ${hasWritten ? 'some' : 'none'}`);
process.exitCode = unfreeCards > 0 || hasWritten ? 1 : 0;
