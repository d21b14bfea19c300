import { isTelling } from '../common-words';
import type { Model, Usage } from '../trained-model';
import { CLASSES } from '../word-classes';

const MOSTLY = 0.75;
const HARDLY_EVER = 0.04;
const OFTEN = 20;
const FREQUENT = 5;

export function frequentAmong(words: string[]): string[] {
  const counts = new Map<string, number>();
  for (const word of words) counts.set(word, (counts.get(word) ?? 0) + 1);
  return [...counts]
    .filter(([word, count]) => count >= FREQUENT && word.length > 3)
    .sort(([, a], [, b]) => b - a)
    .map(([word]) => word);
}

/**
 * A word's usage is that of the last group to have it, unless off-topic examples make up most of its uses.
 * A word in no example is off topic if its class mostly is.
 */
export function usagesOf(groups: [Usage, string[]][]): Pick<Model, 'usages' | 'ownStems'> {
  const usages = new Map<string, Usage>();
  const tallies = new Map<string, { offTopic: number; all: number }>();
  for (const [usage, stems] of groups) {
    for (const word of stems) {
      usages.set(word, usage);
      for (const key of [word, `#${CLASSES.get(word)}`]) {
        const { offTopic = 0, all = 0 } = tallies.get(key) ?? {};
        tallies.set(key, { offTopic: offTopic + Number(usage === 'off_topic'), all: all + 1 });
      }
    }
  }
  for (const word of [...usages.keys(), ...CLASSES.keys()]) {
    const tally = tallies.get(word) ?? tallies.get(`#${CLASSES.get(word)}`);
    if (tally && tally.offTopic >= MOSTLY * tally.all) usages.set(word, 'off_topic');
  }
  const own = [...tallies].filter(([, { offTopic, all }]) => all >= OFTEN && offTopic <= HARDLY_EVER * all);
  return { usages, ownStems: new Set(own.map(([word]) => word).filter(isTelling)) };
}
