export const limitsAndIndexes = `
-- In the layout that rate-limiter-flexible asks for.
create table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);

alter table ledger add column idempotency_key text;
create unique index ledger_by_key on ledger (idempotency_key) where idempotency_key is not null;

-- A notice to every player has one id, so that one socket message serves them all.
alter table notifications drop constraint notifications_pkey, add primary key (user_id, position);
drop index notifications_by_user;
create index notifications_by_named_user on notifications using gin (named_user_ids)
  where named_user_ids <> '{}';

alter table users add column name_words text[]
  generated always as (string_to_array(translate(search_name, '-''’.,', '     '), ' ')) stored;
create index users_by_name_word on users using gin (name_words) with (fastupdate = off);
create index users_staff on users (id) where role = 'staff';
drop index ranking_entries_in_order;
create index ranking_entries_in_order on ranking_entries (season_id, sport, merit desc) include (user_id);
create index matches_with_photo on matches (recorded_by) where photo_url is not null;
`;
