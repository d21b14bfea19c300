import { type Clause, detailsOf } from '../../understand';

/** People who are named in one breath: "me and Ana". */
type Group = { from: number; to: number; people: string[][]; hasMe: boolean };

const JOINS = ['and', 'or', 'with', 'extra'];
const LEADS_TO_PARTNER = /\b(?:with|partner(?: was| is)?|partnered|alongside)$/;
const LEADS_TO_WINNER = /\d(?: ,)? (?:to|for)$/;

function groupsIn(clause: Clause): Group[] {
  const mentions = [
    ...detailsOf(clause, 'person').map(({ from, to, value }) => ({
      from,
      to,
      people: [value],
      hasMe: false,
    })),
    ...clause.cues
      .filter(({ cue }) => cue === 'me' || cue === 'them')
      .map(({ from, to, cue }) => ({ from, to, people: [], hasMe: cue === 'me' })),
  ].sort((a, b) => a.from - b.from);
  const groups: Group[] = [];
  for (const mention of mentions) {
    const last = groups.at(-1);
    const isJoined =
      last &&
      (mention.from < last.to || (mention.from === last.to + 1 && JOINS.includes(clause.words[last.to]!)));
    if (!isJoined || (last.people.length + Number(last.hasMe) > 1 && mention.from >= last.to))
      groups.push(mention);
    else
      Object.assign(last, {
        to: mention.to,
        people: [...last.people, ...mention.people],
        hasMe: last.hasMe || mention.hasMe,
      });
  }
  return groups;
}

/** Who played with and against the member, and whether the member's side won, as far as a report says. */
export function sidesOf(clause: Clause): {
  partners: string[][];
  opponents: string[][];
  won: boolean | null;
} {
  const groups = groupsIn(clause);
  const leadIn = ({ from }: Group): string => clause.words.slice(Math.max(0, from - 3), from).join(' ');
  const isOurs = (group: Group): boolean => group.hasMe || LEADS_TO_PARTNER.test(leadIn(group));
  const verbs = clause.cues.filter(({ cue }) => cue === 'won' || cue === 'lost');
  const [score] = detailsOf(clause, 'score');
  // "Got beaten" holds "beaten", and starts sooner.
  const verb = verbs
    .filter((one) => !verbs.some((other) => other.from < one.from && other.to >= one.to))
    .sort((a, b) => Math.abs(a.from - (score?.from ?? 0)) - Math.abs(b.from - (score?.from ?? 0)))[0];
  const subject =
    verb &&
    groups.findLast(
      (group) =>
        group.to <= verb.from &&
        verb.from - group.to < 3 &&
        !/\b(?:against|versus|played)$/.test(leadIn(group)) &&
        !clause.words.slice(group.to, verb.from).some((word) => ['and', ',', '.'].includes(word)),
    );
  const winner = groups.find((group) => LEADS_TO_WINNER.test(leadIn(group)));
  return {
    partners: groups.filter(isOurs).flatMap(({ people }) => people),
    opponents: [
      ...new Map(
        groups
          .filter((group) => !isOurs(group))
          .flatMap(({ people }) => people.map((ids) => [ids.join(), ids] as const)),
      ).values(),
    ].filter((ids) => !groups.some((group) => isOurs(group) && group.people.join().includes(ids.join()))),
    won: verb ? (verb.cue === 'won') === (!subject || isOurs(subject)) : winner ? isOurs(winner) : null,
  };
}
