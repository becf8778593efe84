export const ACCOUNTS_SQL = `
create table users (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  created_at timestamptz not null
);

create table sign_in_codes (
  email text primary key,
  code_hash text,
  expires_at timestamptz,
  attempt_count int not null default 0,
  send_count int not null,
  window_started_at timestamptz not null
);

create table auth_tokens (
  token_hash text primary key,
  user_id uuid not null references users on delete cascade,
  last_used_at timestamptz not null
);
create index on auth_tokens (user_id);
`;
