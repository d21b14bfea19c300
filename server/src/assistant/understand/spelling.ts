import { distance } from 'fastest-levenshtein';
import { trainedModel } from './trained-model';

/** The words that change a reply when misread. */
const KEY_WORDS =
  `today tomorrow tonight yesterday weekend week morning afternoon evening night monday tuesday
  wednesday thursday friday saturday sunday january february march april august september october november
  december hours minutes after before between next later earlier padel tennis beach volleyball court courts
  kiosk barbecue book booking bookings cancel reschedule reserve reservation available free cheapest
  tournament tournaments clinic event events ranking points refund price prices parking racket rackets shower
  showers lockers lessons address open close play playing rules challenge credit people second move much
  game where when what thanks hello`.split(/\s+/);

/** Real words that are one slip away from a key word. */
const NEAR_MISSES = `panel pedal paddle count counts curt bench beech peach match marsh sundae might nights
  weak weed boot boom boob boo cook cooking boxing booming cancer fret tree fred pride prize prizes prince
  packing parting barking rocket rockets jacket shows shown slower lookers lessens oven opera clone chose
  clothe clause plan pray plat paying planing praying roles ruler rulers tours house latter layer liter
  morning mourning mooring nest neat text teens dennis paints pints joints prints raking banking even evens
  cynic movie mode mole more mush muck gate gave gale whale wheat whet thinks tanks hell hallo alter august
  minuets resolve deserve reverse seconds frees freed pricey weekly weeks hour minute point`.split(/\s+/);

/** Few words are like these, so even their first letter may be wrong. */
const UNMISTAKABLE = /^(?:padel|tennis|tomorrow|tonight|\w{3,}day)$/;

function swapsNeighbours(typed: string, word: string): boolean {
  const at = [...typed].findIndex((letter, index) => letter !== word[index]);
  return typed.slice(0, at) + typed.charAt(at + 1) + typed.charAt(at) + typed.slice(at + 2) === word;
}

function slips(typed: string, word: string): number {
  return typed.length === word.length && swapsNeighbours(typed, word) ? 0.5 : distance(typed, word);
}

export function isTypoOf(typed: string, word: string): boolean {
  if (typed.length < 4 || (typed[0] !== word[0] && !UNMISTAKABLE.test(word))) return false;
  return slips(typed, word) <= (word.length >= 8 && typed.length >= 7 ? 2 : 1);
}

const undoubled = (word: string): string => word.replace(/(.)\1/g, '$1');

/** Slips that seldom make another real word: "acount", "goin", "lokcer". */
function isSureTypoOf(typed: string, word: string): boolean {
  if (typed[0] !== word[0]) return false;
  return (
    undoubled(typed) === undoubled(word) ||
    (typed.endsWith('in') && word === `${typed}g`) ||
    slips(typed, word) <= (word.length >= 8 ? 1 : 0.5)
  );
}

/** Mends words that are nearly a key word, one of `names` or common in the examples, and leaves known words alone. */
export function correctSpelling(text: string, names: readonly string[]): string {
  const { vocabulary: known, frequentWords } = trainedModel();
  const targets = [...KEY_WORDS, ...names];
  return text.replace(/\b[a-z]{4,}\b/g, (typed) => {
    if (known.has(typed) || targets.includes(typed) || NEAR_MISSES.includes(typed)) return typed;
    const near = targets.filter((word) => isTypoOf(typed, word));
    near.sort((a, b) => slips(typed, a) - slips(typed, b));
    return near[0] ?? frequentWords.find((word) => isSureTypoOf(typed, word)) ?? typed;
  });
}
