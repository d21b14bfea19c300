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
`;
