import type { Encoder } from '../encoder';
import { type Finding, Handbook } from '../handbook';
import type { Clause, Detail } from './clause';
import { guessIntents } from './intent';
import { LIKELY_STORY, isFragment, splitParts, storyOdds } from './parts';
import { isYesNo, splitQuestions } from './questions';
import type { Scene } from './scene';
import { correctSpelling } from './spelling';
import { SURE_STORY, type Tagged, stancesOf } from './stance';
import { findCues, isOneOf, isTemporal, overlap, shapeOf, tag, whenOf } from './tagging';
import { rarityOf } from './trained-model';
import { withDigits } from './when';
import { isPause, isTelling, wordsOf, wordsOfName } from './words';
import { factsDated, findFact, findPassage, passagesOf } from './writings';

const MAX_NAMES = 3;
/** A question that names no event is held against the texts of the next few. */
const EVENTS_SEARCHED = 8;
/** Past these, a message is a list or noise, and reading each detail again would only cost time. */
const MAX_DETAILS_READ_ALONE = 8;
/** A wish for a day or time that is this clear isn't held against what staff wrote. */
const PLAIN = 0.9;
const NOTHING_FOUND: Finding = { verdict: 'none', ids: [], confidence: 0 };

function spelled(text: string, { resources, events, people, facts }: Scene): string[] {
  const names = [...resources, ...people].map(({ name }) => name);
  const titles = [...events.map(({ title }) => title), ...facts.map(({ topic }) => topic)];
  const own = new Set([...names, ...titles].flatMap(wordsOfName));
  const isKnown = (word: string): boolean =>
    rarityOf(word) !== 'unknown' ||
    own.has(word) ||
    (word.endsWith('s') && own.has(word.slice(0, -1))) ||
    facts.some((fact) => wordsOfName(fact.text).includes(word));
  return withDigits(correctSpelling(wordsOf(text), [...own], isKnown));
}

function tagged(words: string[], scene: Scene): Tagged {
  const spans = tag(words, scene, rarityOf);
  const parts = splitParts(words, spans).map((part, _, all) => ({
    ...part,
    story: all.length > 1 ? storyOdds(part) : 0,
  }));
  return { words, spans, parts, cues: findCues(words, spans) };
}

/** Turns messages into clauses, by their words and, given an encoder, by their meaning. It makes no look-ups. */
export class Reader {
  readonly #handbook: Handbook;

  constructor(private readonly encoder: Encoder | null) {
    this.#handbook = new Handbook(encoder);
  }

  /** Reads ahead what staff have written, so that no message waits for that. */
  async prepare({ facts, events }: Pick<Scene, 'facts' | 'events'>): Promise<void> {
    await guessIntents([['hello']], [], this.encoder);
    await this.#handbook.prepare([...facts, ...events.slice(0, EVENTS_SEARCHED).flatMap(passagesOf)]);
  }

  findFact({ text, facts }: { text: string; facts: Scene['facts'] }): Promise<Finding> {
    return this.#handbook.find(text, facts);
  }

  /** The words that could name a member who isn't in the scene yet. */
  async possibleNames({ text }: { text: string }): Promise<string[]> {
    const capitalised = wordsOf(text.match(/(?<=\w )\p{Lu}\p{Ll}+/gu)?.join(' ') ?? '');
    return [...new Set(wordsOf(text))]
      .filter(
        (word) =>
          isTelling(word) &&
          rarityOf(word) !== 'common' &&
          (rarityOf(word) === 'unknown' || capitalised.includes(word)),
      )
      .slice(0, MAX_NAMES);
  }

  /** A message as the one or more things that it asks. */
  async read({ text, scene, asOne }: { text: string; scene: Scene; asOne?: boolean }): Promise<Clause[]> {
    const message = tagged(spelled(text, scene), scene);
    const questions = asOne ? [] : await splitQuestions(message, scene.threads);
    if (questions.length < 2) return [await this.#readClause(message, scene, text)];
    const clauses: Clause[] = [];
    let { eventInFocus } = scene;
    for (const { from, to } of questions) {
      const question = tagged(message.words.slice(from, to), scene);
      eventInFocus = question.spans.find((span) => span.kind === 'event')?.value ?? eventInFocus;
      clauses.push(await this.#readClause(question, { ...scene, eventInFocus }));
    }
    return clauses;
  }

  async #readClause(message: Tagged, scene: Scene, typed?: string): Promise<Clause> {
    const { words, spans, parts } = message;
    const stances = stancesOf(message);
    const details = spans.map((span, index): Detail => {
      const isRead = isTemporal(span) && index < MAX_DETAILS_READ_ALONE;
      return {
        ...span,
        stance: stances[index]!,
        when: isRead ? whenOf(words, spans, [span], scene.now) : null,
      };
    });
    const wanted = spans.filter((_, index) => stances[index] === 'wanted');
    const when = whenOf(words, spans, wanted, scene.now);
    const marked = shapeOf(words, spans);
    const shape = marked.map(({ word }) => word);
    const asked = parts.filter(({ story }) => story < LIKELY_STORY);
    const stories = asked.length > 0 ? parts.filter(({ story }) => story > SURE_STORY) : [];
    const shapes =
      asked.length > 0 && asked.length < parts.length
        ? [shape, asked.flatMap((part) => part.shape)]
        : [shape];
    const unread = marked.filter(({ word, from, to }, at) => {
      const isStrange = isTelling(word) ? rarityOf(word) === 'unknown' : /\d[:/]\d/.test(word);
      const mayBeName = isOneOf(shape[at - 1], 'with and my im its friend');
      return isStrange && !mayBeName && !stories.some((part) => overlap(part, { from, to }));
    });
    const question = words.filter((word) => !isPause(word));
    const hasWords = !isFragment(shape) && question.length > 0;
    const eventId = spans.find((span) => span.kind === 'event')?.value ?? scene.eventInFocus;
    const events = scene.events.filter(({ id }) => id === (eventId ?? id)).slice(0, EVENTS_SEARCHED);
    const ofEvent = marked.flatMap(({ word, from, to }) =>
      isOneOf(word, 'EVENT DAY PART') || isPause(word) ? [] : words.slice(from, to),
    );
    const guesses = await guessIntents(shapes, scene.threads, hasWords ? this.encoder : null);
    const isPlainWish =
      guesses[0]!.odds > PLAIN &&
      spans.some(isTemporal) &&
      !isOneOf(guesses[0]!.intent, 'facility needs_staff events off_topic');
    const consults = hasWords && !isPlainWish;
    const text = typed ?? question.join(' ');
    const strange = unread.map(({ word }) => word);
    return {
      words,
      details,
      cues: message.cues.filter(
        (cue) => !stories.some((part) => overlap(part, cue)) || isOneOf(cue.cue, 'won lost me'),
      ),
      when,
      guesses,
      isFragment: isFragment(shape),
      isYesNo: isYesNo(message),
      unread: strange,
      fact: consults
        ? await findFact(this.#handbook, { text, words: question, strange, guesses }, scene.facts)
        : NOTHING_FOUND,
      datedFactIds: factsDated(when.dates, scene),
      passage: consults
        ? await findPassage(
            this.#handbook,
            { text: eventId ? ofEvent.join(' ') : text, words: ofEvent },
            events,
          )
        : null,
    };
  }
}
