import type { Sport } from '@sports-complex/contract';
import wordLists from '../lexicon/word-lists.json' with { type: 'json' };
import type { Names } from '../scene';
import { CLASSES, isIn, isPause, stem, wordsOfName } from '../words';
import { type Span, isOneOf, span, startsAt } from './span';

const SPORT_WORDS: [Sport, string][] = [
  ['volleyball', 'beach volleyball, sand volleyball, volleyball ball, volleyball'],
  ['beach_tennis', 'beach tennis, beech tennis, sand tennis, beach, sand'],
  ['padel', 'padel tennis, paddle tennis, padel, padels, paddle'],
  ['tennis', 'tennis'],
];
const NO_SPORT = ['a paddle .', 'a paddle ?', 'my paddle', 'sand socks', 'to the beach', 'at the beach'];
/** After one of these, the number in "padel 2" is no court's. */
const UNITS = 'am pm h hour hours oclock people players days weeks courts of -';

/** How ordinary a word is, as far as the examples show. */
export type Rarity = (word: string) => 'unknown' | 'rare' | 'common';

function find(words: string[], phrase: string[], make: (at: number) => Span | []): Span[] {
  return words.includes(phrase[0]!)
    ? words.flatMap((_, at) => (startsAt(words, at, phrase) ? make(at) : []))
    : [];
}

const isWordOf = (name: string[], word = ''): boolean =>
  name.includes(word) || (word.endsWith('s') && name.includes(word.slice(0, -1)));

/** A run of a title's words names its event, unless it could as well describe a search or several events. */
export function tagEvents(words: string[], { events }: Names, rarityOf: Rarity): Span[] {
  const titles = events.map(({ title }) => wordsOfName(title));
  return titles.flatMap((title, index) =>
    (words.some((word) => isWordOf(title, word)) ? words : []).flatMap((first, from) => {
      if (!isWordOf(title, first) || isWordOf(title, words[from - 1])) return [];
      const end = [...words, '.'].findIndex((word, at) => at > from && !isWordOf(title, word));
      const run = words.slice(from, end - Number(words[end - 1] === 'and')).slice(Number(first === 'and'));
      const start = from + Number(first === 'and');
      const [own, ...more] = run.filter((word) => !isIn('everyday', word) && !Number(word));
      const afterThe = isOneOf(words[start - 1], 'the that') || first === 'the';
      if (isOneOf(words[end], 'court courts slot slots spot spots game games hours events')) return [];
      const isEventNoun = !!own && CLASSES.get(stem(own)) === 'event';
      const isOneEvent =
        isEventNoun &&
        (title.includes(own) || afterThe) &&
        !words.slice(Math.max(0, start - 2), start).some((word) => isOneOf(word, 'a an any another other')) &&
        new Set(titles.filter((other) => isWordOf(other, own)).map(String)).size === 1;
      const isName = own
        ? more.length > 0 ||
          (isEventNoun
            ? isOneEvent || run.length > 1
            : rarityOf(own) === 'unknown' || (afterThe && run.at(-1) === own))
        : afterThe && run.length > 1 && run.length === title.length;
      return isName ? span('event', events[index]!.id, start, run.length) : [];
    }),
  );
}

/** By full name, by a word that only one has ("the lakeside"), or by number ("court 2"). */
export function tagPlaces(words: string[], { resources }: Names): Span[] {
  const isCounting = (at: number): boolean =>
    !!Number(words[at - 1]) &&
    (isOneOf(words[at], UNITS) ||
      (isOneOf(words[at], 'to until') && !words.includes('move') && !!parseInt(words[at + 1]!)));
  const named = resources.flatMap(({ id, name, type }) => {
    const full = wordsOfName(name);
    if (!full.some((word) => words.includes(word))) return [];
    const own = full.filter((word) => !isIn('everyday', word));
    const isUnique = resources.every(
      (other) => other.id === id || !wordsOfName(other.name).includes(own[0]!),
    );
    const phrases = own.length === 0 ? [] : isUnique && own[0]!.length > 2 ? [full, own] : [full];
    return phrases.flatMap((phrase) =>
      find(words, phrase, (at) => {
        const isOtherSport = phrase[0] === 'tennis' && words[at - 1] === 'beach';
        return isOtherSport || isCounting(at + phrase.length) ? [] : span(type, [id], at, phrase.length);
      }),
    );
  });
  const numbered = words.flatMap((type, at) => {
    const length = isOneOf(words[at + 1], 'number no') ? 3 : 2;
    const number = words[at + length - 1] ?? '';
    if ((type !== 'court' && type !== 'kiosk') || !/^\d\d?$/.test(number) || isCounting(at + length))
      return [];
    const fitting = resources.filter((one) => one.type === type && wordsOfName(one.name).includes(number));
    return span(
      type,
      fitting.map(({ id }) => id),
      at,
      length,
    );
  });
  return [...named, ...numbered];
}

export function tagSports(words: string[], { resources }: Names): Span[] {
  const others = wordLists.other_sports.split(', ').flatMap((sport) => {
    const phrase = sport.split(' ');
    return find(words, phrase, (at) => {
      const ids = resources.filter(({ name }) => name.toLowerCase().includes(sport)).map(({ id }) => id);
      return ids.length > 0
        ? span('court', ids, at, phrase.length, 'SPORT')
        : span('other_sport', sport, at, phrase.length, 'OTHERSPORT');
    });
  });
  const ours = SPORT_WORDS.flatMap(([sport, names]) =>
    names.split(', ').flatMap((name) =>
      find(words, name.split(' '), (at) => {
        const around = [...words, '.'].slice(Math.max(0, at - 2), at + 2).join(' ');
        const isNoSport = name.length < 7 && NO_SPORT.some((phrase) => around.includes(phrase));
        return isNoSport && !around.includes('court') ? [] : span('sport', sport, at, name.split(' ').length);
      }),
    ),
  );
  return [...others, ...ours];
}

/** A name that is also a word, such as Will or May, needs a word before it that leads to a person. */
export function tagPeople(words: string[], { people }: Names, rarityOf: Rarity): Span[] {
  const mentioned = people.filter(({ name }) =>
    wordsOfName(name).some((own) => words.includes(own) || words.includes(`${own}s`)),
  );
  return words.flatMap((word, at) => {
    const fitting = mentioned.filter(({ name }) => word.length > 1 && isWordOf(wordsOfName(name), word));
    const inFull = fitting.filter(({ name }) => {
      const rest = wordsOfName(name).filter((own) => own !== word);
      return isWordOf(rest, words[at + 1]) || rest.some((own) => own[0] === words[at + 1] && own[0] !== 'a');
    });
    const isLedTo = isOneOf(
      words[at - 1],
      'with add remove invite challenge against versus beat replace swap',
    );
    const isAlone = isPause(words[at - 1]) && isPause(words[at + 1]);
    if (fitting.length === 0 || (inFull.length === 0 && rarityOf(word) === 'common' && !isLedTo && !isAlone))
      return [];
    const meant = inFull.length > 0 ? inFull : fitting;
    const close = meant.filter((person) => person.close);
    const ids = (close.length > 0 ? close : meant).map(({ id }) => id);
    const length = inFull.length > 0 ? 2 : 1;
    const isPossessive =
      words[at + length - 1]!.length > 1 && !wordsOfName(meant[0]!.name).includes(words[at + length - 1]!);
    return span('person', ids, at, length, isPossessive ? 'PERSONS' : 'PERSON');
  });
}
