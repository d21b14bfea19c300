export const assistant = `
create table chat_messages (
  user_id uuid not null references users,
  id uuid not null default gen_random_uuid(),
  position bigserial not null,
  role text not null check (role in ('user', 'assistant')),
  text text not null,
  reply_to uuid check ((reply_to is null) = (role = 'user')),
  action jsonb check ((action is null) = (role = 'user')),
  created_at timestamptz not null,
  primary key (user_id, id),
  unique (user_id, reply_to)
);
create index chat_messages_by_user on chat_messages (user_id, position);

create table chat_memories (
  user_id uuid primary key references users,
  memory jsonb not null
);

create table facts (
  id uuid primary key default gen_random_uuid(),
  topic text not null,
  text text not null,
  question text,
  asker_ids uuid[] not null default '{}'
);

create table unanswered_questions (
  id uuid primary key default gen_random_uuid(),
  position bigserial not null unique,
  text text not null,
  wording_hash text not null unique,
  asker_ids uuid[] not null,
  times_asked int not null default 1,
  last_asked_at timestamptz not null
);
`;
