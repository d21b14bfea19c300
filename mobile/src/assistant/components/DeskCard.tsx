import { type ReactElement, useState } from 'react';
import { MessageSheet } from '@/desk-messages';
import { type CardOf, iconOf } from '../cards';
import { CardRow } from './CardRow';

export function DeskCard({ card, isSent }: { card: CardOf<'message_desk'>; isSent: boolean }): ReactElement {
  const [draft, setDraft] = useState<string>();
  return (
    <>
      <CardRow
        spent={isSent}
        icon={iconOf(card)}
        title={card.label}
        detail={isSent ? 'Sent · write another' : 'Sends this with your name'}
        onPress={() => setDraft(isSent ? '' : card.text)}
      />
      {draft !== undefined && <MessageSheet draft={draft} onClose={() => setDraft(undefined)} />}
    </>
  );
}
