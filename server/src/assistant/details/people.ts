import { formatChoices } from '@sports-complex/contract';
import type { Answer, Context } from '../ability';
import { inFocus } from '../dialogue/memory';
import { type Clause, detailsOf, says, valuesOf } from '../understand';

/** Those named now, and before. A fuller name replaces the one that fitted several. */
export function peopleOf(clause: Clause, before: string[][] = []): string[][] {
  const named = detailsOf(clause, 'person').flatMap(({ value: ids, from }) => {
    if (['2', 'both'].includes(clause.words[from - 1]!)) return ids.map((id) => [id]);
    const narrowed = ids.filter((id) => before.flat().includes(id));
    return [narrowed.length > 0 ? narrowed : ids];
  });
  const replaced = [...named, ...valuesOf(clause, 'person', 'excluded')].flat();
  const standing = named.length > 0 && says(clause, 'meant') ? before.slice(0, -1) : before;
  const all = [...standing.filter((ids) => !ids.some((id) => replaced.includes(id))), ...named];
  return [...new Map(all.map((ids) => [ids.join(), ids])).values()];
}

/** As `peopleOf`, but "her" is whoever was just spoken of. */
export function peopleMeant(clause: Clause, { memory }: Context, before?: string[][]): string[][] {
  const named = peopleOf(clause, before);
  return named.length === 0 && says(clause, 'them')
    ? (inFocus(memory, 'person_ids', 2) ?? []).map((id) => [id])
    : named;
}

export function membersOf({ people }: Context, named: string[][]): Context['people'] {
  return named.flat().flatMap((id) => people.find((person) => person.id === id) ?? []);
}

/** A question back, if a name fits several members. */
export function askWhichPerson(context: Context, named: string[][]): Answer | null {
  const rivals = membersOf(context, named.filter((ids) => ids.length > 1).slice(0, 1)).map(
    ({ name }) => name,
  );
  if (rivals.length === 0) return null;
  if (new Set(rivals).size === 1)
    return {
      text: `Several members are called ${rivals[0]}, and I can't tell which you mean. Pick them on the screen itself.`,
    };
  return { text: `Do you mean ${formatChoices(rivals)}?`, prompts: rivals };
}
