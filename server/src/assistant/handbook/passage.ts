/** Something that staff wrote: a fact, or a sentence of an event's rules. `topic` may be empty. */
export type Passage = { id: string; topic: string; text: string; question?: string | null };
