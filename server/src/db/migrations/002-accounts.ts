export const accounts = `
create table setup_code (
  only_row boolean primary key default true check (only_row),
  code text not null
);

create table sign_in_codes (
  email text primary key,
  code_hash text not null,
  tries_left int not null,
  expires_at timestamptz not null
);
create index sign_in_codes_by_expiry on sign_in_codes (expires_at);

create table issued_codes (
  position bigserial primary key,
  user_id uuid not null references users,
  issued_by uuid not null references users,
  created_at timestamptz not null
);
create index issued_codes_by_user on issued_codes (user_id, position);

create table password_resets (
  token_hash text primary key references sessions on delete cascade,
  expires_at timestamptz not null
);

create table photos (
  url text primary key,
  user_id uuid not null references users,
  uses int not null default 0,
  created_at timestamptz not null
);
create index photos_by_user on photos (user_id);
create index photos_unused on photos (created_at) where uses = 0;

create table deletion_requests (
  id uuid primary key default gen_random_uuid(),
  position bigserial not null,
  user_id uuid not null unique references users,
  status text not null default 'open' check (status in ('open', 'done')),
  created_at timestamptz not null
);
`;
