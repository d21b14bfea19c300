import { resolve } from 'node:path';
import { Command, Option } from 'commander';
import { obtainEncoder } from '../src/assistant/encoder';
import { type Case, readCases, readSplit } from './cases';
import { askHandbooks } from './handbook-runner';
import { readHandbooks } from './handbooks/handbooks';
import { formatTable, tableOf } from './handbooks/table';
import { type Club, type Result, type Runner, startRunner } from './runner';

/** The least share that must be helped, and the most that may be wrong, for the command to pass. */
type Floor = { helped: number; wrong?: number };
type CaseSet = {
  name: string;
  club: Club;
  floors: [withEncoder: Floor, onWords: Floor];
  quickStride?: number;
};

const SETS: Record<string, CaseSet> = {
  dev: {
    name: 'Booking conversations, development',
    club: 'arena',
    floors: [{ helped: 0.92 }, { helped: 0.92 }],
    quickStride: 8,
  },
  unseen: {
    name: 'Booking conversations, unseen',
    club: 'arena',
    floors: [{ helped: 0.92 }, { helped: 0.92 }],
  },
  'reception/dev': {
    name: 'Reception conversations, development',
    club: 'reception',
    floors: [
      { helped: 0.94, wrong: 0.04 },
      { helped: 0.9, wrong: 0.08 },
    ],
    quickStride: 3,
  },
  'reception/unseen': {
    name: 'Reception conversations, unseen',
    club: 'reception',
    floors: [
      { helped: 0.92, wrong: 0.08 },
      { helped: 0.85, wrong: 0.12 },
    ],
  },
};
const FILE_FLOOR = { helped: 0.95 };
const TIMED_ROUNDS = 100;
const WEEK_LONG_SEARCHES = [
  'free padel courts next week',
  'cheapest court in the next 7 days for 2 hours',
  'any padle next week after work',
];

const command = new Command('eval:assistant')
  .description("Scores the built-in assistant over the socket, on the project's cases and on any files given")
  .argument('[files...]', 'JSON Lines files of conversations, date phrases or out-of-scope messages')
  .option(
    '--only <parts>',
    'what to run, with commas between',
    [...Object.keys(SETS), 'handbooks/dev', 'handbooks/unseen', 'files', 'speed'].join(),
  )
  .addOption(new Option('--encoder <use>').choices(['on', 'off', 'both']).default('both'))
  .addOption(
    new Option('--club <name>', "where the files' conversations take place")
      .choices(['arena', 'reception'])
      .default('arena'),
  )
  .option('--quick', 'run only a fixed sample of the development cases, as CI does')
  .option('--show-misses', 'also list the misses of files and unseen splits, which are then unseen no longer')
  .parse();
const options = command.opts<{
  only: string;
  encoder: string;
  club: Club;
  quick?: boolean;
  showMisses?: boolean;
}>();
const parts = options.quick
  ? Object.keys(SETS).filter((key) => SETS[key]!.quickStride)
  : options.only.split(',');
const failures: string[] = [];

function report(name: string, results: Result[], floor: Floor, showMisses = false): void {
  const count = (grade: Result['grade']): number => results.filter((result) => result.grade === grade).length;
  const share = (grade: Result['grade']): string =>
    `${grade} ${count(grade)} (${((100 * count(grade)) / results.length).toFixed(1)}%)`;
  console.log(`\n${name}, ${results.length}: ${share('helped')}, ${share('declined')}, ${share('wrong')}`);
  if (count('helped') < floor.helped * results.length) failures.push(`${name}: too few were helped`);
  if (count('wrong') > (floor.wrong ?? 1) * results.length) failures.push(`${name}: too many were wrong`);
  for (const { kind, grade, misses } of showMisses ? results : [])
    for (const miss of misses) console.log(`  ✗ ${kind}, ${grade}: ${miss}`);
}

function reportTimes(name: string, times: number[]): void {
  const at = (share: number): string => `${times[Math.ceil(share * times.length) - 1]?.toFixed(0)} ms`;
  console.log(`${name}, ${times.length}: median ${at(0.5)}, p99 ${at(0.99)}`);
}

async function evaluate(encoder: boolean): Promise<void> {
  console.log(`\n# ${encoder ? 'With the encoder' : 'On words alone'}`);
  const runners = new Map<Club, Runner>();
  async function run(club: Club, cases: Case[]): Promise<Result[]> {
    const results: Result[] = [];
    for (const testCase of cases) {
      const place = 'phrase' in testCase ? 'large' : club;
      if (!runners.has(place)) runners.set(place, await startRunner(place, { encoder }));
      results.push(await runners.get(place)!.run(testCase));
    }
    return results;
  }

  for (const [folder, { name, club, floors, quickStride }] of Object.entries(SETS).filter(([key]) =>
    parts.includes(key),
  )) {
    const cases = readSplit(folder).filter((_, index) => !options.quick || index % quickStride! === 0);
    report(
      name,
      await run(club, cases),
      floors[encoder ? 0 : 1],
      quickStride !== undefined || options.showMisses,
    );
    reportTimes('Replies', runners.get(club)!.takeTimes());
  }
  for (const file of parts.includes('files') ? command.args : [])
    report(
      file,
      await run(options.club, readCases(resolve(process.env.INIT_CWD ?? '.', file))),
      FILE_FLOOR,
      options.showMisses,
    );
  for (const split of (['dev', 'unseen'] as const).filter((name) => parts.includes(`handbooks/${name}`)))
    console.log(
      formatTable(`Handbooks, ${split}`, tableOf(await askHandbooks(readHandbooks(split), { encoder }))),
    );
  if (parts.includes('speed')) {
    runners.get('large')?.takeTimes();
    const searches: Case = {
      kind: 'speed',
      player: 'regular',
      turns: WEEK_LONG_SEARCHES.map((message) => ({ message })),
    };
    await run('large', Array<Case>(TIMED_ROUNDS).fill(searches));
    reportTimes('\nWeek-long searches over 40 courts', runners.get('large')!.takeTimes());
  }

  const ends = await Promise.all([...runners.values()].map((runner) => runner.finish()));
  const total = (field: 'cards' | 'untrueCards'): number => ends.reduce((sum, end) => sum + end[field], 0);
  const hasWritten = ends.some((end) => end.hasWritten);
  console.log(
    `\nUntrue cards: ${total('untrueCards')} of ${total('cards')}\nWrites outside the chat: ${hasWritten ? 'some' : 'none'}`,
  );
  if (total('untrueCards') > 0) failures.push('A card offered what the server would refuse');
  if (hasWritten) failures.push('Something was written outside the chat');
}

if (options.encoder !== 'off') {
  const lack = await obtainEncoder({ ownFolder: process.env.ENCODER_DIR }).then(
    () => null,
    (error: Error) => error.message,
  );
  if (lack) console.log(`NOT RUN with the encoder: ${lack}`);
  else await evaluate(true);
  if (lack && options.encoder === 'on') failures.push('The encoder was asked for');
}
if (options.encoder !== 'on') await evaluate(false);
for (const failure of failures) console.error(`FAILED ${failure}`);
process.exitCode = failures.length > 0 ? 1 : 0;
