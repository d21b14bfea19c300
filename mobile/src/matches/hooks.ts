import type { Match } from '@sports-complex/contract';
import { type UseInfiniteQueryResult, type UseQueryResult, useQuery } from '@tanstack/react-query';
import { usePagedQuery, useWrite } from '@/api';
import { confirm, toast } from '@/components/ui';
import {
  type MatchAction,
  actOnMatch,
  fetchDisputes,
  fetchMatch,
  fetchMatchesOf,
  fetchUnsettled,
} from './api';

export function useMatch(id: string): UseQueryResult<Match> {
  return useQuery({ queryKey: ['matches', 'one', id], queryFn: () => fetchMatch(id) });
}

export function useUnsettledMatches(): UseInfiniteQueryResult<Match[]> {
  return usePagedQuery(['matches', 'unsettled'], fetchUnsettled);
}

export function useMatchesOf(playerId: string): UseInfiniteQueryResult<Match[]> {
  return usePagedQuery(['matches', 'of', playerId], (cursor) => fetchMatchesOf(playerId, cursor));
}

export function useDisputes(): UseInfiniteQueryResult<Match[]> {
  return usePagedQuery(['matches', 'disputes'], fetchDisputes);
}

const QUESTIONS: Partial<Record<MatchAction, Parameters<typeof confirm>[0]>> = {
  dispute: {
    title: 'Dispute this result?',
    message: 'Staff will look into it. Nobody gets points until they decide.',
    confirmLabel: 'Send to staff',
  },
  void: {
    title: 'Void this match?',
    message:
      "Any points, the win and the loss are taken back. This can't be undone, but the players can record the result again.",
    confirmLabel: 'Void match',
    destructive: true,
  },
  removePhoto: { title: 'Remove this photo?', confirmLabel: 'Remove', destructive: true },
};

/** The disputes queue drops a match once it is ruled on, so the ruling needs saying. */
const RULINGS: Partial<Record<MatchAction, string>> = { uphold: 'Result confirmed', void: 'Match voided' };

type ActionProps = { writes: true; loading: boolean; disabled: boolean; onPress: () => void };

/** Gives the props of the button for each action on a match. Those that are hard to undo ask first. */
export function useMatchActions(id: string): (action: MatchAction) => ActionProps {
  const act = useWrite((action: MatchAction) => actOnMatch(id, action), {
    outdates: ['matches', 'ranking'],
    onSuccess: (_match, action) => RULINGS[action] && toast.success(RULINGS[action]),
  });
  async function run(action: MatchAction): Promise<void> {
    const question = QUESTIONS[action];
    if (!question || (await confirm(question))) act.mutate(action);
  }
  return (action) => ({
    writes: true,
    loading: act.isPending && act.variables === action,
    disabled: act.isPending,
    onPress: () => void run(action),
  });
}

export function useDisputeCount(): number {
  return useDisputes().data?.length ?? 0;
}
