import type { Question } from './handbooks';

/** The keys of the facts that a reply quoted, and of those whose topics it offered to choose from. */
export type Answered = Question & { quoted: string[]; offered: string[] };

export type Row = { name: string; count: number; total: number };

export function tableOf(answers: Answered[]): Row[] {
  const fits = (keys: string[], { facts }: Answered): boolean => keys.some((key) => facts.includes(key));
  const row = (name: string, kinds: Question['kind'][], counts: (answer: Answered) => boolean): Row => {
    const asked = answers.filter(({ kind }) => kinds.includes(kind));
    return { name, count: asked.filter(counts).length, total: asked.length };
  };
  return [
    row("In the fact's own words", ['own_words'], (answer) => fits(answer.quoted, answer)),
    row('In everyday words', ['everyday'], (answer) => fits(answer.quoted, answer)),
    row('  or offered as one of two topics', ['everyday'], (answer) =>
      fits([...answer.quoted, ...answer.offered], answer),
    ),
    row(
      'Answered with the wrong fact',
      ['own_words', 'everyday'],
      (answer) => answer.quoted.length > 0 && !fits(answer.quoted, answer),
    ),
    row('No fact answers it, and none is quoted', ['unanswered'], ({ quoted }) => quoted.length === 0),
  ];
}

export function formatTable(title: string, rows: Row[]): string {
  const lines = rows.map(
    ({ name, count, total }) => `  ${name}: ${count}/${total} (${((100 * count) / total).toFixed(1)}%)`,
  );
  return ['', title, ...lines].join('\n');
}
