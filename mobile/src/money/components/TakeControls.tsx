import type { BillRef, DeskBill, PaymentMethod } from '@sports-complex/contract';
import { type ReactElement, useState } from 'react';
import { useMoney } from '@/complex';
import { Chip, ChipRow, Field, MoneyField, Notice, Section } from '@/components/ui';
import { PlayerPicker } from '@/players';
import { useTakePayment } from '../hooks';
import { MethodChips } from './MethodChips';

/** A guest pays as the owner, and a walk-in as nobody. */
type Payer = { payer_id: string | null; name: string };
export type Share = Payer & { due_cents: number };

type Part = 'share' | 'all' | 'other';

function isSame(one: Payer, other: Payer | undefined): boolean {
  return one.payer_id === other?.payer_id && one.name === other.name;
}

function withoutRepeats<T extends Payer>(payers: (T | undefined)[]): T[] {
  const given = payers.filter((payer) => payer !== undefined);
  return given.filter((payer, index) => given.findIndex((other) => isSame(payer, other)) === index);
}

type Props = { bill: BillRef; standing: DeskBill; shares: Share[] };

export function TakeControls({ bill, standing: { due_cents, owner }, shares }: Props): ReactElement {
  const money = useMoney();
  const [chosenPart, setPart] = useState<Part>('all');
  const [chosenPayer, setPayer] = useState<Payer>();
  const [typedCents, setTypedCents] = useState<number | null>(null);
  const [fault, setFault] = useState<string>();
  const take = useTakePayment(() => {
    setPayer(undefined);
    setTypedCents(null);
  });

  const owing = shares.filter((share) => share.due_cents > 0);
  const share = owing.find((one) => isSame(one, chosenPayer)) ?? owing[0];
  const shareCents = Math.min(share?.due_cents ?? 0, due_cents);
  const offersShare = owing.some((one) => one.due_cents < due_cents);
  const part = chosenPart === 'share' && !offersShare ? 'all' : chosenPart;
  const ownerPays = owner ? { payer_id: owner.id, name: owner.name } : undefined;
  // A refund goes to whoever paid, so the last share is its own player's, not the owner's.
  const likelyPayer = owing.length === 1 && shareCents === due_cents ? share : ownerPays;
  const payer = part === 'share' ? share : (chosenPayer ?? likelyPayer);
  // A share can be paid while it is chosen: in the app, or by a tap whose reply was lost.
  const settled =
    chosenPart === 'share' && chosenPayer && !isSame(chosenPayer, share) ? chosenPayer : undefined;
  const payers = withoutRepeats<Payer>(part === 'share' ? owing : [ownerPays, ...shares, payer]);

  function choose(next: Part): void {
    setPart(next);
    setPayer(undefined);
  }

  function takeBy(method: PaymentMethod): void {
    const amount_cents = { share: shareCents, all: due_cents, other: typedCents ?? 0 }[part];
    if (amount_cents <= 0) return setFault('Give an amount such as 40 or 40.50');
    if (amount_cents > due_cents) return setFault(`Only ${money(due_cents)} is due`);
    setPayer(payer);
    take.mutate({ ...bill, amount_cents, method, payer_id: payer?.payer_id });
  }

  return (
    <Section title="Take">
      <ChipRow wrap>
        {offersShare && (
          <Chip
            label={`A share, ${money(shareCents)}`}
            selected={!settled && part === 'share'}
            onPress={() => choose('share')}
          />
        )}
        <Chip
          label={`All, ${money(due_cents)}`}
          selected={!settled && part === 'all'}
          onPress={() => choose('all')}
        />
        <Chip label="Other" selected={part === 'other'} onPress={() => choose('other')} />
      </ChipRow>
      {part === 'other' && (
        <MoneyField
          label="Amount"
          autoFocus
          value={typedCents}
          error={fault}
          onChange={(cents) => {
            setTypedCents(cents);
            setFault(undefined);
          }}
        />
      )}
      {settled && (
        <Notice tone="success" message={`${settled.name}'s share is paid. Choose what to take next.`} />
      )}
      {!settled &&
        (part !== 'all' || (likelyPayer && !isSame(likelyPayer, ownerPays) && shares.length > 1)) && (
          <Field label="From">
            <ChipRow wrap>
              {payers.map((one) => (
                <Chip
                  key={`${one.payer_id} ${one.name}`}
                  label={one.name}
                  accessibilityLabel={`From ${one.name}`}
                  selected={isSame(one, payer)}
                  onPress={() => setPayer(one)}
                />
              ))}
              {part === 'other' && (
                <PlayerPicker
                  label="Another member"
                  excludeIds={payers.flatMap(({ payer_id }) => payer_id ?? [])}
                  onPick={({ id, name }) => setPayer({ payer_id: id, name })}
                  opener={(open) => <Chip label="Another member" icon="add" onPress={open} />}
                />
              )}
            </ChipRow>
          </Field>
        )}
      <MethodChips
        hasCredit={Boolean(payer?.payer_id)}
        disabled={take.isPending || Boolean(settled)}
        onTake={takeBy}
      />
    </Section>
  );
}
