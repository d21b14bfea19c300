import type { Details } from './details';
import { stem, wordsOf } from './normalise';

/** Words that say nothing about a question's subject. */
const COMMON = new Set(
  `a an the and or but if so of to in on at by for from with without about as is are was be been am do does did
  have has had got can could may might will would should i im id ive me my we us our you your it its they them
  there theres here this that these those what whats when where wheres which who how why much many long any
  anywhere anything some somewhere something not no yes dont cant please hi hello hey thanks ok also too just
  still get go come bring take use need want like know tell find make sell buy offer provide allow allowed
  possible available free open close cost price pay time hour hours rule rules policy info information guys
  place club complex centre center site court play game book booking padel tennis beach volleyball day today
  tomorrow weekend own up out one all after before during while around near wondering chance area than then else other really very thing things give see look let lets going ever now right well good best new more most should shall him her his she he were into over off down back been being`
    .split(/\s+/)
    .map(stem),
);

/** Takes a stem. Marks and numbers tell nothing either. */
export const isTelling = (word: string): boolean => !COMMON.has(word) && /^[a-z]{2}/.test(word);

/** Whether a message brings up nothing beyond common words and those allowed. */
export function saysOnly(text: string, allowed = ''): boolean {
  const stems = wordsOf(allowed).map(stem);
  return wordsOf(text)
    .map(stem)
    .every((word) => !isTelling(word) || stems.includes(word));
}

const FILLER = new Set(
  `and or but so ok oh hmm um no not yes please thanks sorry actually then instead rather maybe perhaps what how
  about make it that try lets say do for on at in the a an of to from around only just same hour again also too bit
  little slightly even anything something any meant mean i we time hi hey hello sometime either ideally
  preferably early late later earlier sooner cheaper cheapest asap next one wait longer before after court courts first second third
  fourth last 1st 2nd 3rd 4th option cool great ace nice alright fine brill uh er ah go if possible`.split(
    /\s+/,
  ),
);
export const MODIFIER =
  '[A-Z]+|later|earlier|sooner|cheaper|cheapest|longer|[ap]m(?! i)|(?:before|after) that';

/** Whether a message holds details and no verb of its own, as "and friday?" does. */
export function isFragment({ shape, choice, ruledOut }: Details): boolean {
  const isBare = wordsOf(shape.text.replace(/\b[ap]m\b(?! i\b)|if you (?:can|have it)/g, '')).every(
    (word) => FILLER.has(word) || /^[A-Z]/.test(word),
  );
  const rulesOut = Object.values(ruledOut).flat().length > 0;
  return isBare && (shape.has(MODIFIER) || choice !== null || rulesOut) && !shape.has('SCORE|EVENT');
}
