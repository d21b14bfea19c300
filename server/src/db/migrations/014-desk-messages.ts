export const deskMessages = `
alter table chat_messages add column desk boolean not null default false;

create table desk_messages (
  id uuid primary key default gen_random_uuid(),
  position bigserial not null unique,
  user_id uuid references users,
  asker_ids uuid[] not null,
  text text not null,
  times_asked int not null default 1,
  status text not null default 'waiting' check (status in ('waiting', 'done')),
  reply text,
  fact_id uuid references facts on delete set null,
  created_at timestamptz not null
);
create index desk_messages_waiting on desk_messages (position) where status = 'waiting';

-- Nobody chose to send these, so they stay without a name.
insert into desk_messages (id, asker_ids, text, times_asked, created_at)
select id, asker_ids, text, times_asked, last_asked_at from unanswered_questions order by position;
drop table unanswered_questions;
alter table users drop column name_words;
`;
