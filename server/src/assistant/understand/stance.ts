import { LIKELY_STORY, type Part } from './parts';
import { type Cue, type FoundCue, type Kind, type Span, isOneOf, overlap } from './tagging';
import type { Stretch } from './when';
import { isIn } from './words';

/**
 * `excluded` is "not monday", `unable` is "can't do monday", and an `aside` was taken back or belongs to a
 * story: in "my sister lands on thursday, so a court on saturday" the story's day gives way.
 */
export type Stance = 'wanted' | 'excluded' | 'unable' | 'aside';

export type Tagged = {
  words: string[];
  spans: Span[];
  cues: FoundCue[];
  parts: (Part & { story: number })[];
};

export const SURE_STORY = 0.75;
/** A detail gives way to a rival that is this much less doubtful. */
const CLEAR_LEAD = 0.3;
const NEGATIVE_DOUBT = 0.7;

const RIVALS: Partial<Record<Kind, Kind>> = { number: 'time', other_sport: 'sport' };
const areRivals = (a: Span, b: Span): boolean =>
  a !== b && (RIVALS[a.kind] ?? a.kind) === (RIVALS[b.kind] ?? b.kind);

/** What the words right beside a detail say of it. */
function statedStance(span: Span, { words, spans, cues }: Tagged): Stance {
  const adjoins = (a: Stretch, b: Stretch): boolean =>
    a.to <= b.from && words.slice(a.to, b.from).every((word) => isIn('small', word));
  const follows = (wanted: Cue): boolean =>
    cues.some((found) => found.cue === wanted && adjoins(found, span));
  const next = spans[spans.indexOf(span) + 1];
  const between = next ? words.slice(span.to, next.from) : [];
  const isTakenBack =
    between.every((word) => isIn('taking_back', word)) &&
    between.some((word) => word.length > 3 || word === 'no') &&
    (areRivals(span, next!) || (next!.kind === 'number' && span.kind === 'people'));
  if (follows('not') && !['if', 'why'].includes(words[span.from - 2]!)) return 'excluded';
  const isLandmark =
    span.kind === 'sport' &&
    isOneOf(words[span.from - 1], 'after before') &&
    spans.some((other) => areRivals(span, other));
  const isJourney =
    span.kind === 'length' && cues.some((found) => found.cue === 'journey' && found.from === span.to);
  if (isTakenBack || isLandmark || isJourney) return 'aside';
  const isRefused =
    (follows('cannot') && !span.mark.startsWith('until')) ||
    cues.some((found) => found.cue === 'no_good' && adjoins(span, found));
  return isRefused && span.kind !== 'person' ? 'unable' : 'wanted';
}

/** A story's day or sport fills a gap when nothing contradicts it. Its hour is more often that of something else. */
export function stancesOf(tagged: Tagged): Stance[] {
  const { words, spans, cues, parts } = tagged;
  const stated = spans.map((span) => statedStance(span, tagged));
  const partOf = (span: Span): Tagged['parts'][number] => parts.find((part) => overlap(part, span))!;
  const says = (span: Span, cue: Cue): boolean =>
    cues.some((found) => found.cue === cue && overlap(found, partOf(span)));
  const doubtOf = (span: Span): number =>
    partOf(span).story + Number(span.mark.startsWith('PAST')) + (says(span, 'negative') ? NEGATIVE_DOUBT : 0);
  const hasRequest = parts.some(({ story }) => story < LIKELY_STORY);

  function givesWay(span: Span): boolean {
    const rivals = spans.filter(
      (other, index) =>
        stated[index] === 'wanted' && areRivals(span, other) && partOf(other) !== partOf(span),
    );
    return rivals.some((rival) =>
      doubtOf(span) > Math.max(LIKELY_STORY, doubtOf(rival) + CLEAR_LEAD)
        ? true
        : rival.from > span.from &&
          (says(rival, 'settles') || ['so', 'but'].includes(words[partOf(rival).from]!)) &&
          doubtOf(rival) < doubtOf(span) + CLEAR_LEAD,
    );
  }

  return spans.map((span, index) => {
    if (stated[index] !== 'wanted' || span.kind === 'person' || span.kind === 'score') return stated[index]!;
    const { story, shape } = partOf(span);
    const day = spans.find((other) => other.kind === 'day' && other.to === span.from);
    const isStrayHour =
      ['time', 'number'].includes(span.kind) &&
      story > SURE_STORY &&
      hasRequest &&
      shape.length > 3 &&
      !shape.includes('SPORT');
    const isStray = span.mark === 'PART' && day ? givesWay(day) : isStrayHour;
    return isStray || givesWay(span) ? 'aside' : 'wanted';
  });
}
