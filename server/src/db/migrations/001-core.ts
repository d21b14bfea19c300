export const core = `
create extension if not exists btree_gist;

create table revision (value bigint not null);
insert into revision values (0);

create table complex (
  only_row boolean primary key default true check (only_row),
  name text not null,
  time_zone text not null,
  currency text not null
);

create table users (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  search_name text not null,
  email text unique,
  email_verified boolean not null default false,
  password_hash text,
  photo_url text,
  role text not null default 'player' check (role in ('player', 'staff')),
  push_token text,
  credit_cents bigint not null default 0 check (credit_cents >= 0),
  muted_kinds text[] not null default '{}',
  suspended boolean not null default false,
  hidden boolean not null default false,
  deleted boolean not null default false,
  created_at timestamptz not null
);
create index users_by_name on users (search_name, id);

create table sessions (
  token_hash text primary key,
  user_id uuid not null references users,
  expires_at timestamptz not null,
  created_at timestamptz not null
);
create index sessions_by_user on sessions (user_id);
create index sessions_by_expiry on sessions (expires_at);

create table opening_hours (
  weekday int primary key check (weekday between 0 and 6),
  opens text not null,
  closes text not null,
  slot_minutes int not null
);

create table resources (
  id uuid primary key default gen_random_uuid(),
  type text not null check (type in ('court', 'kiosk')),
  name text not null,
  sport text check ((sport is not null) = (type = 'court')),
  capacity int check ((capacity is not null) = (type = 'kiosk')),
  rate_cents int not null check (rate_cents >= 0),
  active boolean not null,
  retired boolean not null default false
);

create table bookings (
  id uuid primary key default gen_random_uuid(),
  user_id uuid references users,
  opponent_id uuid references users,
  walk_in_name text check ((walk_in_name is null) = (user_id is not null)),
  resource_id uuid not null references resources,
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at > starts_at),
  guests text[] not null default '{}',
  status text not null check (status in ('held', 'confirmed', 'cancelled', 'completed')),
  cancel_reason text,
  pay_method text not null,
  payment_status text not null,
  price_cents int not null,
  hold_expires_at timestamptz,
  remind_at timestamptz,
  no_show boolean not null default false,
  match_id uuid,
  idempotency_key text,
  request_hash text,
  created_at timestamptz not null,
  constraint bookings_never_overlap exclude using gist (resource_id with =, tstzrange(starts_at, ends_at) with &&)
    where (status in ('held', 'confirmed'))
);
create index bookings_by_place on bookings (resource_id, starts_at) where status <> 'cancelled';
create index bookings_by_user on bookings (user_id, starts_at);
create index bookings_by_opponent on bookings (opponent_id, starts_at) where opponent_id is not null;
create index bookings_to_complete on bookings (ends_at) where status = 'confirmed';
create index bookings_to_lapse on bookings (hold_expires_at) where status = 'held';
create index bookings_to_remind on bookings (remind_at) where remind_at is not null;
create index bookings_to_pay_back on bookings (starts_at) where status = 'cancelled' and payment_status = 'paid';
create unique index bookings_by_key on bookings (idempotency_key) where idempotency_key is not null;

create table blocks (
  id uuid primary key default gen_random_uuid(),
  series_id uuid not null,
  resource_id uuid not null references resources,
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at > starts_at),
  reason text not null
);
create index blocks_by_span on blocks using gist (tstzrange(starts_at, ends_at));
create index blocks_by_end on blocks (ends_at);
create index blocks_by_series on blocks (series_id);

create table watches (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  sport text not null,
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  unique (user_id, sport, starts_at, ends_at)
);
create index watches_by_end on watches (ends_at);

create table ledger (
  id uuid primary key default gen_random_uuid(),
  position bigserial not null,
  user_id uuid not null references users,
  made_by uuid references users,
  kind text not null,
  amount_cents int not null,
  balance_cents bigint not null,
  description text not null,
  subject_id uuid,
  created_at timestamptz not null
);
create index ledger_by_user on ledger (user_id, position);

create function refuse_change() returns trigger language plpgsql as
  $$ begin raise exception '% is append-only', tg_table_name; end $$;
create trigger ledger_is_append_only before update or delete on ledger
  for each statement execute function refuse_change();

create table notifications (
  id uuid primary key default gen_random_uuid(),
  position bigserial not null,
  user_id uuid not null references users,
  named_user_ids uuid[] not null default '{}',
  kind text not null,
  text text not null,
  link jsonb not null,
  read boolean not null default false,
  created_at timestamptz not null
);
create index notifications_by_user on notifications (user_id, position);
create index notifications_unread on notifications (user_id) where not read;
`;
