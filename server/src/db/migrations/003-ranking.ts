export const ranking = `
create index users_hidden on users (id) where hidden;

create table friendships (
  user_id uuid not null references users,
  friend_id uuid not null references users check (friend_id <> user_id),
  created_at timestamptz not null,
  primary key (user_id, friend_id)
);
create index friendships_by_friend on friendships (friend_id);

create table seasons (
  id uuid primary key default gen_random_uuid(),
  position bigserial not null,
  name text not null,
  starts_on date not null,
  ends_on date not null,
  active boolean not null
);
create unique index seasons_one_active on seasons (active) where active;

create table challenges (
  id uuid primary key default gen_random_uuid(),
  from_id uuid not null references users,
  to_id uuid not null references users check (to_id <> from_id),
  sport text not null,
  proposed_start timestamptz not null,
  court_id uuid references resources on delete set null,
  message text not null,
  status text not null check (status in ('sent', 'accepted', 'declined', 'expired')),
  withdrawn boolean not null default false,
  expires_at timestamptz not null,
  booking_id uuid unique references bookings on delete set null,
  created_at timestamptz not null
);
create index challenges_by_sender on challenges (from_id);
create index challenges_by_receiver on challenges (to_id);
create index challenges_to_expire on challenges (expires_at) where status = 'sent';

create table matches (
  id uuid primary key default gen_random_uuid(),
  position bigserial not null,
  booking_id uuid references bookings on delete set null,
  -- No foreign key: the winner's bonus outlives a challenge that goes with a deleted player.
  challenge_id uuid,
  sport text not null,
  side_a uuid[] not null,
  side_b uuid[] not null,
  sets jsonb not null,
  winner text not null check (winner in ('a', 'b')),
  status text not null check (status in ('pending', 'confirmed', 'disputed', 'voided')),
  photo_url text,
  recorded_by uuid not null references users,
  played_at timestamptz not null,
  confirms_at timestamptz not null,
  season_id uuid references seasons,
  awards jsonb,
  created_at timestamptz not null
);
create unique index matches_one_per_booking on matches (booking_id) where status <> 'voided';
create index matches_by_booking on matches (booking_id) where booking_id is not null;
create index matches_by_player on matches using gin ((side_a || side_b)) with (fastupdate = off);
create index matches_to_confirm on matches (confirms_at) where status = 'pending';
create index matches_disputed on matches (position) where status = 'disputed';

create table points_log (
  id uuid primary key default gen_random_uuid(),
  position bigserial not null,
  user_id uuid not null references users,
  match_id uuid not null references matches,
  season_id uuid not null references seasons,
  sport text not null,
  won boolean not null,
  reversal boolean not null default false,
  delta int not null,
  created_at timestamptz not null,
  constraint points_apply_once unique (match_id, user_id, reversal)
);
create index points_log_by_user on points_log (user_id, season_id, sport, position);

create table ranking_entries (
  season_id uuid not null references seasons,
  sport text not null,
  user_id uuid not null references users,
  points int not null,
  wins int not null,
  losses int not null,
  reached bigint not null,
  -- The ranking's order, greatest first: points, then wins, then the earliest reach.
  merit bigint[] generated always as (array[points, wins, -reached]) stored,
  primary key (user_id, season_id, sport)
);
create index ranking_entries_in_order on ranking_entries (season_id, sport, merit desc);
`;
