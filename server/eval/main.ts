import { resolve } from 'node:path';
import { Command } from 'commander';
import { type Case, readCases, readSplit } from './cases';
import { type Result, startRunner } from './runner';

const TIMED_SEARCHES = 300;
/** A quick run takes one development case in so many. */
const QUICK_STRIDE = 6;
/** The share of each set that must be right for the command to pass. */
const FLOORS = { dev: 0.97, unseen: 0.92, files: 0.95 };

const command = new Command('eval:assistant')
  .description("Scores the built-in assistant over the socket, on the project's cases and on any files given")
  .argument('[files...]', 'JSON Lines files of conversations, date phrases or out-of-scope messages')
  .option(
    '--only <parts>',
    'which of dev, unseen, files and speed to run, with commas between',
    'dev,unseen,files,speed',
  )
  .option('--quick', 'run only a fixed sample of the development cases, as CI does')
  .option('--show-misses', 'also list the misses of files and unseen splits, which are then unseen no longer')
  .parse();
const options = command.opts<{ only: string; quick?: boolean; showMisses?: boolean }>();
const parts = options.quick ? ['dev'] : options.only.split(',');

const shareRight = (results: Result[]): number =>
  results.filter(({ miss }) => miss === null).length / results.length;

function score(results: Result[]): string {
  const share = shareRight(results);
  return `${Math.round(share * results.length)}/${results.length} (${(100 * share).toFixed(1)}%)`;
}

const runner = await startRunner();
const failures: string[] = [];

async function report(name: string, cases: Case[], floor: number, showMisses = false): Promise<void> {
  const results: Result[] = [];
  for (const testCase of cases) results.push(await runner.run(testCase));
  console.log(`\n${name}: ${score(results)}`);
  if (shareRight(results) < floor) failures.push(`${name}: under ${100 * floor}% right`);
  if (!showMisses) return;
  for (const kind of new Set(results.map((result) => result.kind))) {
    const ofKind = results.filter((result) => result.kind === kind);
    console.log(`  ${kind}: ${score(ofKind)}`);
    for (const { miss } of ofKind) if (miss) console.log(`  ✗ ${miss}`);
  }
}

if (parts.includes('dev')) {
  const cases = readSplit('dev').filter((_, index) => !options.quick || index % QUICK_STRIDE === 0);
  await report('Development cases', cases, FLOORS.dev, true);
}
if (parts.includes('unseen'))
  await report('Unseen conversations', readSplit('unseen'), FLOORS.unseen, options.showMisses);
for (const file of parts.includes('files') ? command.args : []) {
  await report(file, readCases(resolve(process.env.INIT_CWD ?? '.', file)), FLOORS.files, options.showMisses);
}
if (parts.includes('speed')) {
  const times = await runner.timeSearches(TIMED_SEARCHES);
  const at = (share: number): string => `${times[Math.ceil(share * times.length) - 1]?.toFixed(0)} ms`;
  console.log(`\nWeek-long search, 40 courts, ${times.length} replies: median ${at(0.5)}, p99 ${at(0.99)}`);
}

const { cards, unfreeCards, hasWritten } = await runner.finish();
console.log(`\nCards for a slot that wasn't free: ${unfreeCards} of ${cards} cards`);
console.log(`Writes outside the chat: ${hasWritten ? 'some' : 'none'}`);
if (unfreeCards > 0) failures.push("A card was for a slot that wasn't free");
if (hasWritten) failures.push('Something was written outside the chat');
for (const failure of failures) console.error(`FAILED ${failure}`);
process.exitCode = failures.length > 0 ? 1 : 0;
