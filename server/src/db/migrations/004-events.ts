export const events = `
create table events (
  id uuid primary key default gen_random_uuid(),
  title text not null,
  type text not null check (type in ('event', 'clinic', 'tournament')),
  sport text,
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at > starts_at),
  description text not null,
  rules text not null,
  capacity int not null check (capacity > 0),
  format text not null check (format in ('single', 'pair')),
  fee_cents int not null check (fee_cents >= 0),
  registration_closes timestamptz not null,
  remind_at timestamptz,
  removed boolean not null default false
);
create index events_by_start on events (starts_at, id) where not removed;
create index events_by_end on events (ends_at) where not removed;
create index events_to_remind on events (remind_at) where remind_at is not null;

create table registrations (
  id uuid primary key default gen_random_uuid(),
  position bigserial not null,
  event_id uuid not null references events,
  user_id uuid not null references users,
  partner_id uuid references users check (partner_id <> user_id),
  partner_accepted boolean not null default false,
  status text not null check (status in ('invited', 'confirmed', 'waitlisted', 'cancelled')),
  held_since timestamptz,
  paid_cents int,
  refunded boolean not null default false,
  created_at timestamptz not null
);
create index registrations_by_event on registrations (event_id, status, position);
create index registrations_by_user on registrations (user_id);
create index registrations_by_partner on registrations (partner_id) where partner_id is not null;
create index registrations_to_lapse on registrations (held_since) where status = 'invited';
create unique index registrations_one_each on registrations (event_id, user_id) where status <> 'cancelled';

create table event_photos (
  id uuid primary key default gen_random_uuid(),
  position bigserial not null,
  event_id uuid not null references events,
  user_id uuid not null references users,
  url text not null
);
create index event_photos_by_event on event_photos (event_id, position);
create index event_photos_by_user on event_photos (user_id);
`;
