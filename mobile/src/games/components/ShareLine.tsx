import { equalShareOf, peopleIn } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { useComplex, useMoney } from '@/complex';
import { Text } from '@/components/ui';
import type { LineUp } from '../useLineUp';

export function ShareLine({
  lineUp,
  priceCents,
}: {
  lineUp: LineUp;
  priceCents: number;
}): ReactElement | null {
  const money = useMoney();
  // With no `user_id`, the owner counts as one more beside `players`.
  const game = {
    ...lineUp,
    user_id: null,
    players: lineUp.player_ids.map((id) => ({ id })),
    price_cents: priceCents,
  };
  const share = equalShareOf(game, useComplex().currency);
  if (share === priceCents) return null;
  return (
    <Text variant="small" tone="muted">
      {money(share)} each, for {peopleIn(game) + game.open_spots} players
    </Text>
  );
}
