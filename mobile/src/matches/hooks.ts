import { type Match, type NewMatch, canRecordAgain } from '@sports-complex/contract';
import {
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
  useQuery,
} from '@tanstack/react-query';
import { router } from 'expo-router';
import { now, usePagedQuery, useWrite } from '@/api';
import { confirm, toast } from '@/components/ui';
import {
  type MatchAction,
  actOnMatch,
  disputeMatch,
  fetchDisputes,
  fetchMatch,
  fetchMatchesOf,
  fetchUnsettled,
  recordMatch,
} from './api';
import { summaryOf } from './sides';

export function useMatch(id: string): UseQueryResult<Match> {
  return useQuery({ queryKey: ['matches', 'one', id], queryFn: () => fetchMatch(id) });
}

export function useUnsettledMatches(): UseInfiniteQueryResult<Match[]> {
  return usePagedQuery(['matches', 'unsettled'], fetchUnsettled);
}

export function useMatchesOf(playerId: string, seasonId?: string): UseInfiniteQueryResult<Match[]> {
  return usePagedQuery(['matches', 'of', playerId, seasonId], (cursor) =>
    fetchMatchesOf(playerId, seasonId, cursor),
  );
}

export function useDisputes(): UseInfiniteQueryResult<Match[]> {
  return usePagedQuery(['matches', 'disputes'], fetchDisputes);
}

/** Those that this staff member can decide. */
export function useDisputeCount(): number {
  return useDisputes().data?.filter(({ may_rule }) => may_rule).length ?? 0;
}

export function useRecordMatch(): UseMutationResult<Match, Error, NewMatch> {
  return useWrite(recordMatch, {
    outdates: ['matches', 'bookings', 'challenges'],
    silent: true,
    success: 'Result sent to your opponent',
    onSuccess: ({ id }) => router.replace(`/matches/${id}`),
  });
}

export function useDisputeMatch(id: string): UseMutationResult<Match, Error, string> {
  return useWrite((reason: string) => disputeMatch(id, reason), { outdates: ['matches'], silent: true });
}

type Question = Parameters<typeof confirm>[0];

function questionsAbout(match: Match): Partial<Record<MatchAction, Question>> {
  const afterwards = canRecordAgain(match, now())
    ? 'The result can then be recorded again.'
    : "It can't be recorded again.";
  return {
    withdraw: {
      title: 'Withdraw this result?',
      message: `The other players are told. ${afterwards}`,
      confirmLabel: 'Withdraw result',
      destructive: true,
    },
    uphold: {
      title: 'Confirm this result?',
      message: `${summaryOf(match)}.`,
      confirmLabel: 'Confirm result',
    },
    void: {
      title: 'Void this match?',
      message: `${summaryOf(match)}. Any points, the win and the loss are taken back for good. ${afterwards}`,
      confirmLabel: 'Void match',
      destructive: true,
    },
    removePhoto: { title: 'Remove this photo?', confirmLabel: 'Remove', destructive: true },
  };
}

/** The disputes queue drops a match once it is ruled on, so the ruling needs saying. */
const RULINGS: Partial<Record<MatchAction, string>> = { uphold: 'Result confirmed', void: 'Match voided' };

type ActionProps = { writes: true; loading: boolean; disabled: boolean; onPress: () => void };

/** Gives the props of the button for each action on a match. Those that are hard to undo ask first. */
export function useMatchActions(match: Match): (action: MatchAction) => ActionProps {
  const act = useWrite((action: MatchAction) => actOnMatch(match.id, action), {
    outdates: ['matches', 'ranking', 'bookings'],
    onSuccess: (_match, action) => RULINGS[action] && toast.success(RULINGS[action]),
  });
  async function run(action: MatchAction): Promise<void> {
    const question = questionsAbout(match)[action];
    if (!question || (await confirm(question))) act.mutate(action);
  }
  return (action) => ({
    writes: true,
    loading: act.isPending && act.variables === action,
    disabled: act.isPending,
    onPress: () => void run(action),
  });
}
