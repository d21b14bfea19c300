export const desk = `
alter table blocks add column event_id uuid references events on delete set null;
create index blocks_by_event on blocks (event_id) where event_id is not null;

-- The block form used to copy an event's title and times, and keep no link to it.
update blocks set event_id = events.id
from events
where blocks.reason = events.title and blocks.starts_at = events.starts_at and blocks.ends_at = events.ends_at;

create table bookings_to_tell (
  booking_id uuid primary key references bookings on delete cascade,
  why text not null
);

create table past_hours (
  last_date text primary key,
  hours jsonb not null
);

-- Only the weekly time. Who plays is on each week's booking, so there is nothing personal here.
create table standing_bookings (
  id uuid primary key,
  resource_id uuid not null references resources,
  first_date text not null,
  time text not null,
  minutes int not null,
  until text not null,
  price_cents bigint,
  ended boolean not null
);
create index bookings_by_standing on bookings (standing_id, starts_at) where standing_id is not null;
create index bookings_with_typed_names on bookings (starts_at) where user_id is null or guests <> '{}';
`;
