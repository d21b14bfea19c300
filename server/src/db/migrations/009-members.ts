export const members = `
alter table users
  add column member_number bigserial not null,
  add column phone text,
  add column claimed boolean not null default true,
  add column merged_into uuid;
update users set member_number = joined.number
from (select id, row_number() over (order by created_at, id) as number from users) as joined
where joined.id = users.id;
create unique index users_by_number on users (member_number);

alter table sign_in_codes
  drop constraint sign_in_codes_pkey,
  add column source text not null default 'mail' check (source in ('mail', 'desk')),
  add column missed_from text[] not null default '{}',
  add primary key (email, source);
delete from sign_in_codes where tries_left = 0;
alter table sign_in_codes drop column tries_left;

create table known_networks (
  user_id uuid not null references users,
  network text not null,
  signed_up_at timestamptz,
  primary key (user_id, network)
);
create index known_networks_sign_ups on known_networks (network, signed_up_at) where signed_up_at is not null;

create table imported_rows (
  fingerprint text primary key,
  user_id uuid not null references users
);
create index imported_rows_by_user on imported_rows (user_id);
`;
