import {
  type AssistantReply,
  type Calendar,
  type ChatCard,
  tellingWords,
  text,
} from '@sports-complex/contract';
import { searchKey } from '../../db/search-key';

const modelText = text('The reply', 1200).min(1);

const MARKUP = /[{}<>]|```/;
const LOOP = /(.{3,40}?)\1{5}/su;
const CLAIMS_A_CHANGE =
  /\b(i|we)('ve| have)?( just| now| already)? (booked|reserved|cancell?ed|moved|registered|signed you)|\b(has|have) been (booked|reserved|cancell?ed|moved|registered)|\byou('re| are) (now |all )?(booked|registered|signed up)|\b(booking|reservation) is (now )?confirmed/;
const REFUSES = /n't\b|\b(?:no|not|nothing|cannot|closed|too late|too far|full|limit)\b/;
const TIME = /\b(\d{1,2})(?:[:.](\d\d))? ?([ap])\.?m\b|\b(\d{1,2})(?::(\d\d)|h(\d\d)?| o'clock)\b/g;
const SPAN_END = /(?<=:\d\d|[ap]m) ?(?:[-–]|to|until) ?\d{1,2}(?::\d\d)?(?: ?[ap]m)?/g;
const FIGURE = /\d+(?:[.,]\d+)?/g;
const DAY_NAME = /\b(today|tomorrow|(?:mon|tues?|wed(?:nes)?|thu(?:rs)?|fri|sat(?:ur)?|sun)(?:day)?)s?\b/g;

/** What the model was told, against which its words are checked. */
export type Evidence = {
  calendar: Calendar;
  resources: { id: string; name: string }[];
  question: string;
  found: AssistantReply;
};

type SlotCard = Extract<ChatCard, { resource_id: string }>;

function plain(words: string): string {
  return searchKey(words).replaceAll('’', "'");
}

function timesIn(words: string): string[] {
  return [...words.matchAll(TIME)].map(([, hour12, minutes12, half, hour24, minutes24, minutesAfterH]) => {
    const hour = half ? (Number(hour12) % 12) + (half === 'p' ? 12 : 0) : Number(hour24);
    return `${String(hour).padStart(2, '0')}:${minutes12 ?? minutes24 ?? minutesAfterH ?? '00'}`;
  });
}

function figuresIn(words: string): string[] {
  const figures = words.replace(TIME, ' ').match(FIGURE) ?? [];
  return figures.map((figure) => String(Number(figure.replace(',', '.'))));
}

function daysIn(words: string): string[] {
  return [...words.matchAll(DAY_NAME)].map(([day]) => day.slice(0, 3));
}

function isAmong(named: string[], known: string[]): boolean {
  return named.every((item) => known.includes(item));
}

function names(sentence: string, name: string): boolean {
  const spaced = (words: string): string => ` ${words.replace(/[^\p{L}\p{N}]+/gu, ' ').trim()} `;
  return spaced(sentence).includes(spaced(plain(name)));
}

/** After a search, a sentence may name only the offered courts, each with its own times. */
function keepsToOffers(words: string, { calendar, resources, found }: Evidence): boolean {
  const { cards, understood } = found;
  const offers = cards.filter((card): card is SlotCard => 'resource_id' in card);
  const rangeEnds = understood?.from && understood.to ? [understood.from, understood.to] : [];
  const timesOf = (some: SlotCard[]): string[] => some.map((card) => calendar.timeOf(card.starts_at));
  return (
    offers.length > 0 &&
    words.split(/[.!?;] /).every((sentence) => {
      const named = resources.filter(({ name }) => names(sentence, name)).map(({ id }) => id);
      const meant = offers.filter((card) => named.length === 0 || named.includes(card.resource_id));
      const offered = offers.map((card) => card.resource_id);
      return (
        isAmong(named, offered) &&
        isAmong(timesIn(sentence.replace(SPAN_END, '')), [...timesOf(meant), ...rangeEnds])
      );
    })
  );
}

/** Why the model's reply can't be shown, or null when it can. */
export function faultIn(reply: string, evidence: Evidence): string | null {
  if (!modelText.safeParse(reply).success || !/\p{L}{2}/u.test(reply))
    return 'is empty, too long or not text';
  const words = plain(reply);
  if (MARKUP.test(words) || LOOP.test(words)) return 'is not plain prose';
  if (CLAIMS_A_CHANGE.test(words)) return 'claims to have changed something';

  const { text: told, cards, understood } = evidence.found;
  if (REFUSES.test(plain(told)) !== REFUSES.test(words))
    return 'says yes where the look-up says no, or no where it says yes';
  const isSearch = understood !== null;
  if (isSearch && !keepsToOffers(words, evidence)) return 'names a court or time that was not offered';
  const everything = plain([told, ...cards.map(({ label }) => label)].join('\n'));
  const [used, given] = [
    tellingWords(words.replace(TIME, ' ')),
    tellingWords(`${everything} ${evidence.question}`),
  ];
  if (used.filter((word) => !given.includes(word)).length > Math.max(2, used.length / 3))
    return 'strays from the look-up';
  if (
    /\d/.test(told) &&
    !/\d/.test(words) &&
    cards.every(({ type }) => type === 'open_screen' || type === 'pay')
  )
    return 'leaves out the answer';
  if (!isAmong(daysIn(words), daysIn(everything))) return 'names a day that no look-up returned';
  if (!isSearch && !isAmong(timesIn(words), timesIn(everything)))
    return 'names a time that no look-up returned';
  return isAmong(figuresIn(words), figuresIn(everything)) ? null : 'names a figure that no look-up returned';
}
