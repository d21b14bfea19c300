export const catalog = `
-- Rules hold only what staff have set; the rest follows the defaults.
alter table complex
  add column address text,
  add column phone text,
  add column rules jsonb not null default '{}',
  add column prices jsonb not null default '[]';

alter table resources
  alter column rate_cents type bigint,
  add column lengths_minutes int[],
  add column avoid_gaps boolean not null default false,
  add column covered boolean not null default false;

alter table watches add column minutes int, drop constraint watches_user_id_sport_starts_at_ends_at_key;
create index watches_by_user on watches (user_id);
`;
