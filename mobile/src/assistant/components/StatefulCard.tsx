import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { CardState } from '../card-states';
import { type ScreenCard, iconOf, openCard } from '../cards';
import { CardRow } from './CardRow';

type Props = { card: ScreenCard; title?: string; state?: CardState };

/** Until its state is known, a card shows as it was offered. */
export function StatefulCard({ card, title = card.label, state }: Props): ReactElement {
  return (
    <CardRow
      spent={state?.stage === 'spent'}
      icon={state?.stage === 'done' ? 'checkmark-circle-outline' : iconOf(card)}
      title={title}
      detail={state?.detail ?? card.detail}
      onPress={() => (state?.href ? router.navigate(state.href) : openCard(card))}
    />
  );
}
