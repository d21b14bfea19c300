import type { Answer, Context } from '../ability';
import { deskCard } from '../wording/cards';

export const dontKnow = (context: Context): Answer => ({
  text: "I don't know, but the desk will.",
  cards: [deskCard(context)],
});

/** A fact's topic leads in, unless its text says it anyway. */
export function quoted({ facts }: Context, ids: string[]): string {
  return facts
    .filter(({ id }) => ids.includes(id))
    .map(({ topic, text }) => (text.toLowerCase().includes(topic.toLowerCase()) ? text : `${topic}: ${text}`))
    .join('\n\n');
}

/** What staff wrote on a subject of which the settings say nothing: the fact with one of these words in its topic. */
export function writtenOn(context: Context, ...words: string[]): Answer | null {
  const [fact] = words.flatMap((word) =>
    context.facts.filter(({ topic }) => topic.toLowerCase().includes(word)),
  );
  return fact ? { text: quoted(context, [fact.id]), cards: [deskCard(context)] } : null;
}
