import { type FactFields, MAX_FACT_LENGTH, MAX_TOPIC_LENGTH } from './facts';
import { asOneLine } from './fields';

const SMALL_WORDS = new Set(
  `a an the and or but if so of to in on at by for from with without about as is are was were be been being am do
  does did have has had got can could may might must will would should shall i im id ive ill me my we us our you your
  it its they them their there theres here this that these those what whats when where wheres which who how why much
  many any anywhere anything anyone some somewhere something someone not no yes dont cant please pls hi hello hey
  thanks ok also too just still get up out one ones all than then else really very him her his she he into over off
  down guys`.split(/\s+/),
);

/** The words that say what a text is about, in lower case and without accents. */
export function tellingWords(text: string): string[] {
  const plain = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’]/gu, '');
  // "Wi-Fi" and "e-bike" are typed as one word just as often.
  const words = plain.replace(/\b(\p{L}{1,2})-(?=\p{L})/gu, '$1').match(/\p{L}{2,}/gu) ?? [];
  return words.filter((word) => !SMALL_WORDS.has(word));
}

const WORDS_IN_TOPIC = 4;

/** A heading for a text that came with none. Staff see it, and can change it. */
export function topicOf(text: string): string {
  const words = (text.match(/\p{L}[\p{L}\p{M}'’-]*/gu) ?? []).filter((word) => tellingWords(word).length > 0);
  const topic = (words.slice(0, WORDS_IN_TOPIC).join(' ') || asOneLine(text)).slice(0, MAX_TOPIC_LENGTH);
  return topic.charAt(0).toUpperCase() + topic.slice(1);
}

type Line = { text: string; kind: 'heading' | 'item' | 'answer' | 'plain'; afterGap: boolean };

const MARKED_HEADING = /^(?:#{1,6} |Q(?:uestion)? ?\d*[:.)] ?)|^\*\*[^*]+\*\*:?$/i;
const ANSWER_MARK = /^A(?:nswer)? ?\d*[:)] ?|^A\. /i;
const ITEM_MARK = /^(?:[-*•–·▪] |•|\d{1,3}(?:\.\d+)*[.)] )/;
const RULE = /^[-=_*#\s]*$/;
const LONGEST_BARE_HEADING = 6;
/** "Parking: it is free", or "Can I park? Yes." */
const HEADED_LINE = /^(?:((?:[^\s:.!?]+ ){0,3}[^\s:.!?]+)(?::| [-–—]) |([^.!?]{8,200}\?) )(.+)$/;

function linesOf(page: string): Line[] {
  const typed = page.split(/\r\n|[\r\n]/).map(asOneLine);
  return typed.flatMap((line, index): Line[] => {
    if (RULE.test(line)) return [];
    const before = typed[index - 1] ?? '';
    const afterGap = RULE.test(before);
    const unstyled = line.replaceAll('**', '');
    const text = [ITEM_MARK, MARKED_HEADING, ANSWER_MARK].reduce(
      (rest, mark) => rest.replace(mark, ''),
      unstyled,
    );
    // A page saved with hard line breaks goes on in lower case.
    const runsOn = /^\p{Ll}/u.test(text) || /^\p{Ll}/u.test(typed[index + 1] ?? '');
    const isBare = afterGap || /[.!]$/.test(before) ? !runsOn && !/[.!,;\d]|: /.test(text) : false;
    const isTitle = isBare && !ITEM_MARK.test(line) && text.split(' ').length <= LONGEST_BARE_HEADING;
    if (ANSWER_MARK.test(unstyled)) return [{ text, kind: 'answer', afterGap }];
    if (MARKED_HEADING.test(line) || /[?:]$/.test(text) || isTitle)
      return [{ text, kind: 'heading', afterGap }];
    return [{ text, kind: ITEM_MARK.test(line) ? 'item' : 'plain', afterGap }];
  });
}

/** Cuts between sentences, or failing that between words. */
function inParts(text: string): string[] {
  if (text.length <= MAX_FACT_LENGTH) return [text];
  const head = text.slice(0, MAX_FACT_LENGTH);
  const end = head.lastIndexOf('. ') + 1 || head.lastIndexOf(' ') + 1 || MAX_FACT_LENGTH;
  return [head.slice(0, end).trim(), ...inParts(text.slice(end).trim())];
}

/** Splits a pasted FAQ or page of house rules into facts. Only a heading with nothing under it is left out. */
export function splitIntoFacts(page: string): FactFields[] {
  const facts: FactFields[] = [];
  for (const { text, kind, afterGap } of linesOf(page)) {
    const open = facts.at(-1);
    const [, label, question, said] = HEADED_LINE.exec(text) ?? [];
    const answers = open?.topic.endsWith('?') ?? false;
    const isUnfinished = !!open?.text && !afterGap && kind === 'plain' && !/[.!]$/.test(open.text);
    // Whole sentences in a list are separate rules; single words are one list.
    const isListed = kind === 'item' && !/[.!]$/.test(text) && text.split(' ').length < LONGEST_BARE_HEADING;
    const isRule = kind === 'item' && !isListed && !answers;
    if (said && kind !== 'answer' && (question || !answers)) {
      facts.push({ topic: label ?? question ?? '', text: said.replace(ANSWER_MARK, '') });
    } else if (kind === 'heading') facts.push({ topic: text.replace(/:$/, ''), text: '' });
    else if (open && !isRule && (isUnfinished || (open.topic && (!open.text || !afterGap || answers)))) {
      open.text += open.text ? `${kind === 'item' ? '\n' : ' '}${text}` : text;
    } else facts.push({ topic: '', text });
  }
  return facts
    .filter(({ text }) => text)
    .flatMap(({ topic, text }) => {
      const fits = topic.length <= MAX_TOPIC_LENGTH;
      const heading = (fits && topic) || topicOf(topic || text);
      return inParts(fits ? text : `${topic} ${text}`).map((part) => ({ topic: heading, text: part }));
    });
}
