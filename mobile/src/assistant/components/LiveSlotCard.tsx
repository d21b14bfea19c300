import {
  type Grid,
  formatNames,
  isLengthening,
  isTooLateToBook,
  openingDateOf,
  periodsOn,
} from '@sports-complex/contract';
import { type ReactElement, useState } from 'react';
import { useGrid } from '@/availability';
import { shortNameOf, usePartners } from '@/games';
import { type CardState, type Present, slotState } from '../card-states';
import { type SlotCard, iconOf } from '../cards';
import { usePresent } from '../usePresent';
import { CardRow } from './CardRow';
import { OtherSlots } from './OtherSlots';
import { StatefulCard } from './StatefulCard';

const VERBS: Record<SlotCard['type'], string> = {
  book_court: 'Book',
  reserve_kiosk: 'Reserve',
  move_booking: 'Move to',
};

type Props = { card: SlotCard; date: string; present: Present };

function WithPlayers({
  ids,
  state,
  ...row
}: {
  ids: string[];
  card: SlotCard;
  title: string;
  state: CardState;
}): ReactElement {
  const players = (usePartners(ids) ?? []).filter(({ id }) => ids.includes(id));
  const names = formatNames(players.map((player) => shortNameOf(player, players)));
  return (
    <StatefulCard {...row} state={names ? { ...state, detail: `${state.detail}\nWith ${names}` } : state} />
  );
}

function SlotRow({ card, date, present, grid }: Props & { grid?: Grid }): ReactElement {
  const [showsOthers, setShowsOthers] = useState(false);
  const { catalog, upcoming } = present;
  const state = slotState(card, grid, present);
  const resource = catalog.resources.get(card.resource_id);
  const periods = card.type === 'reserve_kiosk' ? periodsOn(catalog, date) : [];
  const when =
    periods.find(({ starts_at }) => starts_at === card.starts_at)?.name ??
    catalog.calendar.timeOf(card.starts_at);
  const place = resource ? `${resource.name}, ${when}` : card.label;

  if (state.href) return <StatefulCard card={card} title={place} state={state} />;
  if (state.stage === 'open') {
    const lengthens =
      card.type === 'move_booking' && upcoming?.some((booking) => isLengthening(booking, card));
    const title = lengthens
      ? `Extend ${place} to ${catalog.calendar.timeOf(card.ends_at)}`
      : `${VERBS[card.type]} ${place}`;
    if (card.type === 'book_court' && card.player_ids?.length)
      return <WithPlayers ids={card.player_ids} card={card} title={title} state={state} />;
    return <StatefulCard card={card} title={title} state={state} />;
  }
  return (
    <>
      <CardRow
        spent
        icon={iconOf(card)}
        title={place}
        detail={`${state.detail} · ${showsOthers ? 'hide' : 'see'} others`}
        trailingIcon={showsOthers ? 'chevron-up' : 'chevron-down'}
        onPress={() => setShowsOthers(!showsOthers)}
      />
      {showsOthers && <OtherSlots card={card} date={date} />}
    </>
  );
}

function FollowingGrid(props: Props): ReactElement {
  const type = props.present.catalog.resources.get(props.card.resource_id)?.type ?? 'court';
  return <SlotRow {...props} grid={useGrid(type, props.date).data} />;
}

/** Follows the same live grid as the Courts tab. A card whose time is over loads none. */
export function LiveSlotCard({ card }: { card: SlotCard }): ReactElement {
  const present = usePresent(card.type === 'move_booking' ? card.booking_id : undefined);
  const props = { card, present, date: openingDateOf(present.catalog, card.starts_at) };
  return isTooLateToBook(card, present.now, true) ? <SlotRow {...props} /> : <FollowingGrid {...props} />;
}
