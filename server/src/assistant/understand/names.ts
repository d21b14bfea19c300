import type { Sport } from '@sports-complex/contract';
import { passageOf } from './passages';
import type { Phrase } from './phrase';

export type NamedResource = { id: string; name: string; type: 'court' | 'kiosk'; sport: Sport | null };
export type NamedEvent = { id: string; title: string };

const SPORT_WORDS: [Sport, string][] = [
  ['volleyball', '(?:beach |sand )?volleyball(?: ball)?'],
  [
    'beach_tennis',
    '(?:be[ae]ch|sand) tennis|(?<!the )beach|(?:sand|beach)(?= (?:courts?|one|kind|version|game|booking))|(?<=^|about |on |on the |no )sand(?! socks| \\d)',
  ],
  ['padel', '(?:padels?|(?<!\\ba )paddle|paddle(?= courts?))(?: tennis)?'],
  ['tennis', 'tennis'],
];
/** Sports that the data model files under "other". They are on offer only if a court's name says so. */
const OTHER_SPORTS =
  '(table tennis|ping pong|squash|badminton|pickle ?ball|basketball|football|soccer|futsal|handball|netball|racquetball|cricket|hockey|golf|rugby|baseball|bowling)';

/** Words of a title that, alone, more likely describe a search than name the event. */
const EVERYDAY = new Set(
  `the a an of and for in on at to with padel tennis beach volleyball court courts monday tuesday wednesday
  thursday friday saturday sunday weekend morning afternoon evening night today free play game match club
  barbecue kiosk ranking challenge tournament clinic event`.split(/\s+/),
);
/** These name an event only after "the", or beside another word of its title. */
const AMBIGUOUS =
  /^(?:open|sunset|sunrise|kids?|family|doubles|singles|beginners?|mixed|summer|winter|spring|autumn|new|\d+)$/;

const LEADS_TO_NAME = /^(?:|the|an?|any|that|this|next|for|about|to|in|at|is|join|enter|\w+days?)$/;

const nameWords = (name: string): string[] => passageOf(name).words;

function replaceWords(phrase: Phrase, start: number, count: number, mark: string): void {
  phrase.text = phrase.text.split(' ').toSpliced(start, count, mark).join(' ');
}

/** The event with the longest run of its title's words in the message; among equals, the soonest. */
export function takeEvent(phrase: Phrase, events: readonly NamedEvent[]): string | null {
  const words = phrase.text.split(' ');
  const runs = events.flatMap(({ id, title }) => {
    const titleWords = nameWords(title);
    return words.flatMap((first, start) => {
      if (!titleWords.includes(first)) return [];
      const end = words.findIndex((word, index) => index >= start && !titleWords.includes(word));
      const run = words.slice(start, end < 0 ? undefined : end);
      const telling = run.filter((word) => !EVERYDAY.has(word));
      const afterThe = words[start - 1] === 'the' || run[0] === 'the';
      const following = words[start + run.length] ?? '';
      const isSearch = /^(?:courts?|slots?|hours|times?)$/.test(following);
      // "Any social events or competitions?" asks for kinds of event.
      if (/^(?:events|occasions|things|activities|nights)$/.test(following)) return [];
      const isName =
        (telling.some((word) => !AMBIGUOUS.test(word)) &&
          (run.length > 1 || words.length < 6 || LEADS_TO_NAME.test(words[start - 1] ?? ''))) ||
        (telling.length > 0 &&
          !isSearch &&
          (afterThe ||
            telling.length > 1 ||
            /^(?:info|rules|details|entry|thing|event|party)$/.test(following))) ||
        (titleWords.length > 1 &&
          run.join() === titleWords.join() &&
          (afterThe || /clinic|tournament/.test(run.join())));
      return isName ? [{ id, start, length: run.length }] : [];
    });
  });
  const [best] = runs.sort((a, b) => b.length - a.length);
  if (best) replaceWords(phrase, best.start, best.length, 'EVENT');
  return best?.id ?? null;
}

function takeFullName(phrase: Phrase, resources: readonly NamedResource[]): NamedResource | undefined {
  const words = phrase.text.split(' ');
  for (const resource of resources.toSorted((a, b) => b.name.length - a.name.length)) {
    const full = nameWords(resource.name);
    const own = full.filter((word) => !EVERYDAY.has(word));
    if (own.length === 0) continue;
    const isUnique =
      own.some((word) => word.length > 3) &&
      resources.every(
        (other) => other === resource || !own.every((word) => other.name.toLowerCase().includes(word)),
      );
    for (const name of isUnique ? [full, own] : [full]) {
      const start = words.findIndex((_, index) =>
        name.every((word, offset) => words[index + offset] === word),
      );
      // "padel 2 hours" and "tennis 1 pm" name no court.
      const following = words[start + name.length] ?? '';
      if (
        start < 0 ||
        (/^(?:[ap]m|h|hours?|oclock|people|players|to|-|days|weeks)$/.test(following) &&
          /\d$/.test(name.join('')))
      )
        continue;
      if (
        name === own &&
        !words.includes(resource.type) &&
        !/^(?:|the|on|about|is|book|reserve)$/.test(words[start - 1] ?? '') &&
        !words.includes('one') &&
        words.length > 3
      )
        continue;
      if (words[start - 1] === 'beach' && name[0] === 'tennis') continue;
      replaceWords(phrase, start, name.length, resource.type === 'court' ? 'COURT' : 'kiosk');
      return resource;
    }
  }
  return undefined;
}

export type Places = {
  sports: Sport[];
  /** A sport that the complex has no name for, as it was typed. */
  unknownSport: string | null;
  /** The courts or kiosks named; "court 2" fits one of each sport. Empty when the name fits none. */
  resources: NamedResource[] | null;
};

export function takePlaces(phrase: Phrase, all: readonly NamedResource[]): Places {
  const named = takeFullName(phrase, all);
  const [other] = phrase.take(OTHER_SPORTS, 'SPORT', ([name = '']) => name);
  const sports = SPORT_WORDS.flatMap(([sport, words]) => phrase.take(words, 'SPORT', () => sport));
  const numbered: NamedResource[][] = [];
  phrase.rewrite(
    '(court|kiosk) (?:number |no )?(\\d{1,2})(?! ?(?:[ap]m|h\\b|hour|oclock|people|to \\d|-|[./]\\d|days|weeks))',
    ([type, number = '']) => {
      numbered.push(
        all.filter((resource) => resource.type === type && nameWords(resource.name).includes(number)),
      );
      return type === 'court' ? 'COURT' : 'kiosk';
    },
  );
  const forOther = other ? all.filter(({ name }) => name.toLowerCase().includes(other)) : [];
  const resources = named ? [named] : (numbered[0] ?? (forOther.length > 0 ? forOther : null));
  return {
    sports: [...new Set(sports)],
    unknownSport: forOther.length === 0 ? (other ?? null) : null,
    resources,
  };
}
