import type { Clause } from './clauses';
import { MODIFIER } from './common-words';
import type { Context } from './context';
import { type Details, readDetails } from './details';
import { SEARCHES } from './intents';
import { LIKELY_BACKGROUND, type Part, joinParts, readParts, wordingOf } from './parts';

const SURE_BACKGROUND = 0.75;
/** A part loses its detail to one that is this much less doubtful. */
const CLEAR_LEAD = 0.3;
const REFUSAL_DOUBT = 0.7;

const REFUSES =
  '(?:cant|wont|couldnt|doesnt|isnt)(?! (?:wait|mind|matter)|.*TIME)|no (?:good|way|SPORT|DAY$)|(?:DAY|PART|is) out|nobody|no one|vetoed|bailed|busy|too (?:\\w+ )?(?:hot|cold|dark)|usually|normally|keeping';
const SETTLES =
  /^(?:[.,] )*(?:so|but|no|actually|sorry|wait|or rather)\b|\b(?:make (?:it|that)|instead|though|say|meant?|has to be)\b/;

const namesDay = ({ dates }: Details): boolean => dates.length > 0;
const namesTime = ({ time, number }: Details): boolean => time !== null || number !== null;
const namesSport = ({ sports, unknownSport }: Details): boolean => sports.length > 0 || unknownSport !== null;

/**
 * Takes a clause's day, time and sport from the parts that ask for them. In "my sister lands on thursday, so
 * a court on saturday" the story's day gives way, but a story's detail that nothing contradicts fills a gap.
 */
export function focused(clause: Clause, context: Context): Clause {
  const parts = readParts(clause.text, context);
  if (parts.length < 2) return clause;
  const isSearch = SEARCHES.includes(clause.intent);
  const isFollowUp = clause.intent === 'follow_up' && context.memory.subject !== null;
  const today = context.calendar.dateOf(context.now);
  const doubtOf = ({ background, shape, dates }: Part): number =>
    background +
    (shape.has(isSearch ? REFUSES : 'keep\\w*') ? REFUSAL_DOUBT : 0) +
    Number(isSearch && dates.length > 0 && dates.every((date) => date < today));
  // "Any later? I have a 6am flight" changes the search under way, and so has no gaps.
  const hasNoGaps =
    isFollowUp &&
    parts.some((part) => doubtOf(part) < LIKELY_BACKGROUND && part.shape.has(`${MODIFIER}|instead`));

  function readWinners(names: (part: Part) => boolean, fillsGaps: boolean): Details {
    const rivals = parts.filter(names);
    const bar = Math.min(
      Math.max(LIKELY_BACKGROUND, Math.min(...rivals.map(doubtOf)) + CLEAR_LEAD),
      fillsGaps && !hasNoGaps ? 1 + LIKELY_BACKGROUND : SURE_BACKGROUND,
    );
    const likely = rivals.filter((part) => doubtOf(part) < bar);
    const lastWord = isSearch
      ? likely.findLastIndex(
          ({ text, shape }) =>
            SETTLES.test(text) || (names === namesTime && shape.has('SPORT.*TIME|TIME.*SPORT')),
        )
      : 0;
    const winners = likely.slice(Math.max(0, lastWord));
    if (winners.length === rivals.length) return clause;
    return readDetails(joinParts(parts.filter((part) => !names(part) || winners.includes(part))), context);
  }

  const { dates, namesWeekday } = readWinners(namesDay, true);
  // A story's "evening" goes with its day, but its hour is more often that of something else.
  const { time, number } = readWinners(
    namesTime,
    isSearch &&
      parts.some(
        (part) =>
          namesTime(part) &&
          (isFollowUp ||
            namesSport(part) ||
            (part.shape.has('DAY PART') && part.dates.join() === dates.join())),
      ),
  );
  const { sports, unknownSport } = readWinners(namesSport, isSearch);
  // Its "later" or "cheaper" is no wish either.
  const asked = parts.filter(({ background }) => background < SURE_BACKGROUND);
  const hasStory =
    (isSearch || (clause.intent === 'hours' && clause.shape.has('you'))) &&
    asked.length > 0 &&
    asked.length < parts.length;
  const { shape } = hasStory ? readDetails(wordingOf(joinParts(asked)), context) : clause;
  return { ...clause, dates, namesWeekday, time, number, sports, unknownSport, shape };
}
