export const outbox = `
-- A mail goes with its notice, so a deletion leaves none behind.
create table outbox (
  user_id uuid not null,
  position bigint primary key,
  tries int not null default 0,
  is_taken boolean not null default false,
  due_at timestamptz,
  fault text,
  foreign key (user_id, position) references notifications on update cascade on delete cascade
);

create table announcements (
  position bigserial primary key,
  notice jsonb not null,
  last_told uuid not null
);

create table retry_keys (
  id text primary key,
  sealed text not null,
  created_at timestamptz not null
);
create index retry_keys_by_age on retry_keys (created_at);

alter table revision add column clock_seen_at timestamptz, add column times_from_node boolean not null default false;
update revision set times_from_node = exists (select from complex);

create table troubles (
  service text primary key,
  fault text not null,
  since timestamptz not null
);
`;
