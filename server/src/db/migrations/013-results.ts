export const results = `
alter table seasons add column opened_at timestamptz not null default now();
update seasons set opened_at = counted.first
from (select season_id, min(created_at) as first from points_log group by season_id) as counted
where counted.season_id = seasons.id;

alter table matches
  add column withdrawn boolean not null default false,
  add column dispute_reason text not null default '';

alter table challenges
  add column called_off boolean not null default false,
  add column max_price_cents bigint,
  add column obstacle text;
`;
