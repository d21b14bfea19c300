export const members = `
alter table users
  add column member_number bigserial not null,
  add column phone text,
  add column claimed boolean not null default true;
update users set member_number = joined.member_number
from (select id, row_number() over (order by created_at, id) as member_number from users) as joined
where joined.id = users.id;
create unique index users_by_number on users (member_number);
`;
