import { type Calendar, type Sport, shiftDate } from '@sports-complex/contract';
import { type NamedEvent, type NamedResource, type Places, takeEvent, takePlaces } from './names';
import { Phrase } from './phrase';
import { sayPlainly } from './rewording';
import { type When, takeWhen, writeNumbersAsDigits } from './when';

/** What a message is read against: the complex's own names, and its clock. */
export type Scene = {
  calendar: Calendar;
  now: number;
  resources: readonly NamedResource[];
  events: readonly NamedEvent[];
};

export type Details = When &
  Places & {
    eventId: string | null;
    people: number | null;
    /** "two courts" */
    courts: number | null;
    /** A number whose meaning depends on the conversation: "for 8" is an hour for a court, people for a kiosk. */
    number: number | null;
    /** "the second one" is 1, and "the last" -1. */
    choice: number | null;
    /** What "not monday" and "anything but padel" leave out. */
    ruledOut: { dates: string[]; sports: Sport[] };
    /** The message with each detail replaced by its mark. */
    shape: Phrase;
  };

const RULED_OUT =
  '(?:not|instead of|rather than|except|(?<=(?:any day|any ?time|anything) )but) (?:on |at |the |in the )?(?:\\w+day|tomorrows?|tonights?|\\d+(?:st|nd|rd|th)|(?:beach(?: tennis)?|padel|tennis|volleyball)(?! \\d\\b(?! ?(?:[ap]m|hour|:)))|morning|afternoon|evening|night|\\d[\\d:]*(?: ?[ap]m)?)';
const CHOICES = ['first|1st|top', 'second|2nd|middle', 'third|3rd', 'fourth|4th', 'fifth|5th'];

function readChoice(shape: Phrase): number | null {
  const isChosen = (words: string): boolean =>
    shape.has(`(?:${words})(?: one| option| slot| card| please| looks| sounds| is| works| \\.|$)`);
  if (isChosen('last|final|bottom')) return -1;
  const index = CHOICES.findIndex(isChosen);
  return index < 0 ? null : index;
}

function takeRuledOut(shape: Phrase, { calendar, now }: Scene): Details['ruledOut'] {
  const unwanted = new Phrase('');
  shape.rewrite(`(${RULED_OUT})`, ([words]) => {
    unwanted.text += ` ${words}`;
    return 'instead';
  });
  if (!unwanted.text) return { sports: [], dates: [] };
  const { sports } = takePlaces(unwanted, []);
  const { dates, namesWeekday } = takeWhen(unwanted, calendar, now);
  // "Not monday" rules out every Monday, and "not today" only today.
  const weeks = namesWeekday ? [0, 1, 2, 3] : [0];
  return { sports, dates: dates.flatMap((date) => weeks.map((week) => shiftDate(date, 7 * week))) };
}

/** Takes normalised text. Names go first, since "Padel 2" and "Friday Social" hold a number and a day. */
export function readDetails(text: string, scene: Scene): Details {
  const shape = new Phrase(text);
  const eventId = takeEvent(shape, scene.events);
  writeNumbersAsDigits(shape);
  sayPlainly(shape);
  shape.rewrite(
    '(\\w+day|tomorrow|tonight)s? (?:(?:is )?out|(?:has )?been (?:vetoed|ruled out)|(?:(?:is )?no good|is bad|doesnt (?:work|suit)|wont (?:work|suit))(?=.*(?:day|tomorrow|weekend)))',
    'not $1',
  );
  shape.rewrite('(?:scrap|forget|skip) (\\w+day|tomorrow)(?= [,.].*(?:day|tomorrow))', 'not $1');
  const ruledOut = takeRuledOut(shape, scene);
  shape.rewrite('^([1-4])(?:st|nd|rd|th)(?: \\.)?$', 'option $1');
  shape.rewrite('(?:option|number) ([1-5])', ([place]) =>
    shape.has('court|kiosk|whos?|am i') ? null : `${CHOICES[Number(place) - 1]?.split('|')[0]} one`,
  );
  if (shape.has('won|lost|beat|score|sets?|result|\\d-\\d(?: ,)? \\d-\\d'))
    shape.take('\\d{1,2}[-/x]\\d{1,2}', 'SCORE', () => true);
  // An age is no hour.
  shape.rewrite('(?:theyre|hes|shes|aged) \\d{1,2}(?: and \\d{1,2})?|\\d{1,2} years? olds?', 'children');
  let courts: number | null = null;
  shape.rewrite(
    '(?<!at |after |than )([2-6]) ((?:beach tennis |padel |tennis |beach )?courts)',
    ([count, noun = '']) => {
      courts = Number(count);
      return noun;
    },
  );
  const places = takePlaces(shape, scene.resources);
  const groups = shape.take(
    '(\\d{1,4}) (?:people|ways|friend|guests|players|friends|colleagues?|coworkers?|buddies|others|adults|kids|children|teens|teenagers|folks|mates|heads|person|of us)|(?<=(?:split between|headcount(?: of| is)?|between the|party of|group of|family of|we are|were|well be|will be|fits?|seats?|holds?) (?:about |around |only |just )?)(\\d{1,4})(?! ?(?:[ap]m|minutes|hour))',
    'PEOPLE',
    ([before, after]) => Number(before ?? after),
  );
  if (shape.has('kiosks?|barbecue|grill'))
    shape.rewrite('for (?:about|around|up to|like)(?= \\d+(?! ?[ap]m|:))', 'for');
  const people = groups.reduce((sum, count) => sum + count, 0) || null;
  const when = takeWhen(shape, scene.calendar, scene.now);
  const [number = null] = shape.take('(\\d{1,4})', 'NUMBER', ([digits]) => Number(digits));
  shape.rewrite('DAY(?: ?(?:or|and|to|-|,)? ?DAY)+', 'DAY');
  return { ...when, ...places, eventId, people, courts, number, ruledOut, choice: readChoice(shape), shape };
}
