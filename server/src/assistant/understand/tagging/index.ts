import type { Names } from '../scene';
import { type Moment, type When, readWhen } from '../when';
import { tagChoices, tagCounts, tagNumbers, tagScores } from './amounts';
import { type Rarity, tagEvents, tagPeople, tagPlaces, tagSports } from './names';
import { type Span, isOneOf, overlap, span } from './span';

export { type Cue, type FoundCue, findCues } from './cues';
export { type Kind, type Span, type ValueOf, isOneOf, overlap, shapeOf } from './span';

const KIND_OF_MARK = { DAY: 'day', TIME: 'time', PART: 'time', LENGTH: 'length' } as const;

export const isTemporal = ({ kind }: Span): boolean => kind === 'day' || kind === 'time' || kind === 'length';

/** The date grammar's reading of a message in which some spans are covered up. */
function readAround(words: string[], hidden: Span[], now: Moment): ReturnType<typeof readWhen> {
  const shown = words.map((word, from) => {
    const cover = hidden.find((one) => overlap(one, { from, to: from + 1 }));
    return !cover ? word : isOneOf(cover.mark, 'SPORT COURT') ? cover.mark : 'X';
  });
  return readWhen(shown, now);
}

/** What some of a message's spans say together: "at 7" is 19:00 beside "in the evening". */
export function whenOf(words: string[], all: Span[], chosen: Span[], now: Moment): When {
  return readAround(
    words,
    all.filter((one) => !isTemporal(one) || !chosen.includes(one)),
    now,
  ).when;
}

function tagTimes(words: string[], others: Span[], now: Moment): Span[] {
  const spans: Span[] = [];
  for (const { mark, from, to } of readAround(words, others, now).marks) {
    const last = spans.at(-1);
    const kind = KIND_OF_MARK[mark];
    const said = words.slice(from, to);
    const isPast = kind === 'day' && said.some((word) => isOneOf(word, 'yesterday last ago'));
    const lead = kind === 'time' && said.find((word) => isOneOf(word, 'until to'));
    const shown = isPast ? 'PAST' : lead ? `${lead} ${mark}` : mark;
    const joinsLast =
      last && (from < last.to || (from === last.to && kind === last.kind && mark !== 'LENGTH'));
    if (joinsLast) Object.assign(last, { to, mark: last.mark === shown ? shown : `${last.mark} ${shown}` });
    else spans.push(span(kind, null, from, to - from, shown));
  }
  return spans;
}

/** Each tagger reads the same words. Where two claim a word, the longer span has it, and then the one listed first. */
export function tag(words: string[], names: Names, rarityOf: Rarity): Span[] {
  const spans: Span[] = [];
  const keep = (claims: Span[]): void => {
    for (const claim of claims.sort((a, b) => b.to - b.from - (a.to - a.from))) {
      if (!spans.some((kept) => overlap(kept, claim))) spans.push(claim);
    }
  };
  const taggers = [tagEvents, tagScores, tagCounts, tagPlaces, tagSports, tagPeople, tagChoices];
  keep(taggers.flatMap((tagger) => tagger(words, names, rarityOf)));
  keep(tagTimes(words, spans, names.now));
  keep(tagNumbers(words));
  return spans.sort((a, b) => a.from - b.from);
}
