import {
  type EncoderState,
  type Fact,
  type FactFields,
  type FactFinding,
  type Page,
  factRoutes,
} from '@sports-complex/contract';
import { type UseMutationResult, type UseQueryResult, skipToken, useQuery } from '@tanstack/react-query';
import { call, useWrite } from '@/api';

type Writing<Variables, Reply = unknown> = UseMutationResult<Reply, Error, Variables>;

export function useFacts(): UseQueryResult<Fact[]> {
  return useQuery({
    queryKey: ['facts', 'list'],
    queryFn: () => call(factRoutes.list),
    select: ({ items }) => items,
  });
}

export function useFinding(question: string): UseQueryResult<FactFinding> {
  return useQuery({
    queryKey: ['facts', 'finding', question],
    queryFn: question ? () => call(factRoutes.find, { query: { question } }) : skipToken,
    gcTime: 0,
  });
}

const LOADING_POLL = 3000;

export function useEncoderState(): EncoderState | undefined {
  return useQuery({
    queryKey: ['facts', 'encoder'],
    queryFn: () => call(factRoutes.encoder),
    staleTime: 0,
    refetchInterval: ({ state }) => state.data?.state === 'loading' && LOADING_POLL,
  }).data;
}

export function useAddFact({ silent }: { silent?: boolean } = {}): Writing<
  FactFields & { question_id?: string }
> {
  return useWrite((body) => call(factRoutes.create, { body }), {
    outdates: ['facts', 'desk_messages'],
    success: 'Fact saved',
    silent,
  });
}

export function useAddFacts(): Writing<FactFields[], Page<Fact>> {
  return useWrite((items) => call(factRoutes.createMany, { body: { items } }), {
    outdates: ['facts'],
    success: 'Facts saved',
    silent: true,
  });
}

export function useChangeFact(): Writing<{ id: string; changes: Partial<FactFields> }> {
  return useWrite(({ id, changes }) => call(factRoutes.update, { params: { id }, body: changes }), {
    outdates: ['facts'],
    success: 'Fact saved',
    silent: true,
  });
}

export function useRemoveFact(onSuccess: () => void): Writing<string> {
  return useWrite((id) => call(factRoutes.remove, { params: { id } }), {
    outdates: ['facts', 'desk_messages'],
    success: 'Fact removed',
    onSuccess,
  });
}
