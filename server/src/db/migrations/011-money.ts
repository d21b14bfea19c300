const TABLES = `
alter table events alter fee_cents type bigint;

create table movements (
  id uuid primary key default gen_random_uuid(),
  position bigserial not null,
  kind text not null check (kind in ('payment', 'reversal', 'refund', 'hand_back', 'top_up', 'adjustment')),
  method text not null check (method in ('cash', 'card', 'transfer', 'other', 'credit', 'none')),
  amount_cents bigint not null check (amount_cents <> 0 and (amount_cents > 0) = (kind in ('payment', 'top_up'))),
  payer_id uuid references users,
  bill_type text check ((bill_type is null) = (kind in ('top_up', 'adjustment'))),
  -- No foreign key: the till outlives the bookings and registrations of a deleted member.
  bill_id uuid,
  reverses_id uuid references movements,
  description text not null,
  reason text,
  made_by uuid references users,
  day date not null,
  created_at timestamptz not null,
  till_cents bigint generated always as (case when method in ('credit', 'none') then 0 else amount_cents end) stored,
  credit_cents bigint generated always as (
    case when kind in ('top_up', 'adjustment') then amount_cents when method = 'credit' then -amount_cents else 0 end
  ) stored,
  paid_cents bigint generated always as (
    case when kind in ('payment', 'reversal', 'refund') then amount_cents else 0 end
  ) stored,
  refunded_cents bigint generated always as (case when kind = 'refund' then -amount_cents else 0 end) stored,
  to_pay_back_cents bigint generated always as (
    case when kind = 'hand_back' then amount_cents when kind = 'refund' and method = 'none' then -amount_cents else 0 end
  ) stored
);

create table begun_days (day date primary key, since timestamptz not null);
`;

/** Release 1.0 had a ledger of credit, and only a flag for what was paid at the desk. */
const ROWS_FROM_FLAGS = `
with by_credit as (
  select subject_id as id, -sum(amount_cents) as cents, min(user_id::text)::uuid as payer_id,
    min(description) as description, min(created_at) as first_at
  from ledger where subject_id is not null group by subject_id
),
-- A zone that this PostgreSQL doesn't know must not stop the upgrade.
zone as materialized (
  select coalesce((select min(name) from pg_timezone_names where lower(name) = lower(time_zone)), 'UTC') as name from complex
),
flagged as (
  select 'booking' as type, bookings.id, user_id, starts_at,
    resources.name || to_char(starts_at at time zone zone.name, '" on "Dy FMDD Mon, HH24:MI–')
      || to_char(ends_at at time zone zone.name, 'HH24:MI') as description,
    case when payment_status = 'paid' or payment_status = 'refunded' and user_id is null then price_cents else 0 end as cents,
    status = 'cancelled' and user_id is null as to_pay_back, payment_status = 'refunded' as paid_back
  from bookings join resources on resources.id = resource_id, zone
  union all
  select 'registration', registrations.id, user_id, starts_at, title, case when refunded then 0 else coalesce(paid_cents, 0) end, false, false
  from registrations join events on events.id = event_id
),
-- A deleted member's cancelled bookings and registrations are known only from the ledger.
bill as (
  select id, coalesce(type, case when by_credit.description ~ '–\\d\\d:\\d\\d$' then 'booking' else 'registration' end) as type,
    coalesce(user_id, payer_id) as payer_id, coalesce(flagged.description, by_credit.description) as description,
    least(coalesce(starts_at, first_at), (now() at time zone zone.name - interval '1 day') at time zone zone.name) as at,
    coalesce(flagged.cents, 0) as cents, coalesce(by_credit.cents, 0) as credit_cents, to_pay_back, paid_back
  from flagged full join by_credit using (id), zone
),
movement as (
  select gen_random_uuid() as id, kind, method, amount_cents, payer_id, type as bill_type, bill.id as bill_id, description,
    null::uuid as made_by, at, stage, 0 as turn
  from bill, lateral (values
    (1, 'payment', 'other', greatest(cents - credit_cents, 0)),
    (3, 'refund', 'none', case when to_pay_back then -cents else 0 end),
    (4, 'hand_back', 'other', case when to_pay_back and paid_back then -cents else 0 end)
  ) as step (stage, kind, method, amount_cents)
  where amount_cents <> 0
  union all
  select ledger.id, case kind when 'charge' then 'payment' else kind end,
    case when subject_id is not null then 'credit'
      when ledger.description = 'Balance closed when the account was deleted' then 'none' else 'other' end,
    case when subject_id is null then amount_cents else -amount_cents end, user_id, type, subject_id, ledger.description,
    made_by, created_at, 2, position
  from ledger left join bill on bill.id = subject_id
)
insert into movements (id, kind, method, amount_cents, payer_id, bill_type, bill_id, description, made_by, created_at, day)
select id, kind, method, amount_cents, payer_id, bill_type, bill_id, description, made_by, at,
  wall::date - case when closes <= opens and wall::time < closes::time then 1 else 0 end
from (select *, at at time zone (select name from zone) as wall from movement) as dated
  left join opening_hours on weekday = extract(dow from wall::date - 1)::int
order by stage, turn, at;

drop table ledger;
`;

const RUNNING_TOTALS = `
alter table bookings drop column payment_status,
  add column paid_cents bigint not null default 0,
  add column refunded_cents bigint not null default 0,
  add column to_pay_back_cents bigint not null default 0;

alter table registrations rename paid_cents to price_cents;
update registrations set price_cents = fee_cents from events where events.id = event_id and price_cents is null;
alter table registrations alter price_cents type bigint, alter price_cents set not null, drop column refunded,
  add column paid_cents bigint not null default 0,
  add column refunded_cents bigint not null default 0,
  add column to_pay_back_cents bigint not null default 0,
  add column former_partner_id uuid,
  add column time_changed boolean not null default false;
${['bookings', 'registrations']
  .map(
    (table) => `
update ${table} set paid_cents = paid, refunded_cents = refunded, to_pay_back_cents = to_pay_back
from (
  select bill_id, sum(paid_cents) as paid, sum(refunded_cents) as refunded, sum(to_pay_back_cents) as to_pay_back
  from movements group by bill_id
) as total where id = bill_id;`,
  )
  .join('')}
`;

const INDEXES = `
create index movements_by_bill on movements (bill_id) where bill_id is not null;
create index movements_of_credit on movements (payer_id, position) where credit_cents <> 0;
create index movements_by_day on movements (day, position);
create unique index movements_reverse_once on movements (reverses_id) where reverses_id is not null;
create trigger movements_are_append_only before update or delete on movements
  for each statement execute function refuse_change();

create index bookings_owing on bookings (starts_at) where status = 'confirmed' and paid_cents < price_cents;
create index bookings_on_courts on bookings (ends_at, starts_at) where status = 'confirmed' and sport is not null;
create index bookings_to_pay_back on bookings (starts_at) where to_pay_back_cents > 0;
create index registrations_owing on registrations (user_id)
  where status in ('invited', 'confirmed') and paid_cents < price_cents;
create index registrations_with_open_invite on registrations (event_id)
  where partner_id is not null and not partner_accepted and status in ('confirmed', 'waitlisted');
`;

export const money = TABLES + ROWS_FROM_FLAGS + RUNNING_TOTALS + INDEXES;
