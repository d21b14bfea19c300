import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';

const handbook = z.object({
  club: z.string(),
  facts: z.array(z.object({ key: z.string(), topic: z.string(), text: z.string() })),
  /** `facts` holds the key of each fact that rightly answers it. */
  questions: z.array(
    z.object({
      kind: z.enum(['own_words', 'everyday', 'unanswered']),
      text: z.string(),
      facts: z.array(z.string()),
    }),
  ),
});
export type ClubHandbook = z.output<typeof handbook>;
export type Question = ClubHandbook['questions'][number];

function textsIn(name: string): string[] {
  const folder = join(import.meta.dirname, name);
  return readdirSync(folder).map((file) => readFileSync(join(folder, file), 'utf8'));
}

export function readHandbooks(split: 'dev' | 'unseen'): ClubHandbook[] {
  return textsIn(split).map((text) => handbook.parse(JSON.parse(text)));
}

/** A subject is two lines: "Topic: what staff write", then members' questions with " | " between them. */
export function readSubjects(): { topic: string; text: string; questions: string[] }[] {
  return [
    ...textsIn('training')
      .join('\n')
      .matchAll(/^(.+?): (.+)\n(.+)$/gm),
  ].map(([, topic, text, questions]) => ({
    topic: topic!,
    text: text!,
    questions: questions!.split(' | '),
  }));
}
