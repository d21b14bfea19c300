export const players = `
alter table bookings
  drop constraint bookings_never_overlap,
  drop constraint bookings_status_check,
  add column sport text;
drop index bookings_to_complete;

-- Whether a booking is completed is read from the clock, which may be put back.
update bookings set sport = resources.sport, status = replace(status, 'completed', 'confirmed')
from resources where resources.id = resource_id;

alter table bookings
  alter column price_cents type bigint,
  add column price_set_by_staff boolean not null default false,
  add column cancel_notice_hours int not null default 12,
  add column grace_until timestamptz,
  add column open_spots int not null default 0 check (open_spots >= 0),
  add column open_note text not null default '',
  add column invite_code uuid not null default gen_random_uuid(),
  add column calendar_sequence int not null default 0,
  add column standing_id uuid,
  add column note text not null default '',
  add column walk_in_phone text,
  add constraint bookings_status_check check (status in ('held', 'confirmed', 'cancelled')),
  add constraint bookings_by_id_and_start unique (id, starts_at),
  add constraint bookings_never_overlap exclude using gist (resource_id with =, tstzrange(starts_at, ends_at) with &&)
    where (status <> 'cancelled') deferrable;
create index bookings_by_end on bookings (ends_at) where status <> 'cancelled';
create index bookings_with_open_spots on bookings (starts_at, id) where open_spots > 0;

-- The members in a booking besides its owner. The start is repeated here so that their games can be paged.
create table booking_players (
  booking_id uuid not null,
  starts_at timestamptz not null,
  user_id uuid not null references users,
  entry text not null check (entry in ('added', 'open_spot', 'link', 'challenge')),
  position bigserial not null,
  primary key (booking_id, user_id),
  foreign key (booking_id, starts_at) references bookings (id, starts_at) on update cascade on delete cascade
);
create index booking_players_by_user on booking_players (user_id, starts_at, booking_id);

insert into booking_players (booking_id, starts_at, user_id, entry)
select id, starts_at, opponent_id, 'challenge' from bookings where opponent_id is not null;
alter table bookings drop column opponent_id;
`;
