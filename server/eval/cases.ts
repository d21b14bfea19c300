import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { localDate } from '@sports-complex/contract';
import { z } from 'zod';
import { type Conversation, conversation } from './format';

/** `now` is on the complex's wall clock. `from` and `to` are checked only where they are given. */
const whenCase = z.object({
  phrase: z.string(),
  now: z.iso.datetime({ local: true }),
  dates: z.array(localDate),
  from: z.string().nullish(),
  to: z.string().nullish(),
});
export type WhenCase = z.output<typeof whenCase>;

const outOfScopeCase = z.object({ text: z.string() });

export type Case = Conversation | WhenCase;

function parseCase(line: string): Case {
  const row: object = JSON.parse(line);
  if ('phrase' in row) return whenCase.parse(row);
  if ('turns' in row) return conversation.parse(row);
  return {
    kind: 'out_of_scope',
    player: 'regular',
    turns: [{ message: outOfScopeCase.parse(row).text, declines: true }],
  };
}

export function readCases(file: string): Case[] {
  return readFileSync(file, 'utf8')
    .split('\n')
    .filter((line) => line.trim())
    .map(parseCase);
}

export function readSplit(name: string): Case[] {
  const folder = join(import.meta.dirname, name);
  return readdirSync(folder)
    .filter((file) => file.endsWith('.jsonl'))
    .flatMap((file) => readCases(join(folder, file)));
}
