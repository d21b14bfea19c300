import { dehydrate } from '@tanstack/react-query';
import { queryClient } from './query-client';
import { MAX_STORED_CHARS, serializeReplies } from './stored-replies';

test('a cache too long to store loses its oldest replies, but never what a launch needs', () => {
  queryClient.setQueryData(['me'], { name: 'Ana' }, { updatedAt: 1 });
  for (const day of [2, 3, 4, 5])
    queryClient.setQueryData(['desk', day], 'x'.repeat(MAX_STORED_CHARS * 0.4), { updatedAt: day });
  const stored = serializeReplies({ timestamp: 0, buster: '', clientState: dehydrate(queryClient) });
  expect(stored.length).toBeLessThanOrEqual(MAX_STORED_CHARS);
  expect(JSON.parse(stored).clientState.queries).toMatchObject([
    { queryKey: ['me'] },
    { queryKey: ['desk', 5] },
    { queryKey: ['desk', 4] },
  ]);
});
