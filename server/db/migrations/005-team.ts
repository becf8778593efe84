// invitation_mails belongs to the sender, so that deleting a studio does not reset the daily limit.
export const TEAM_SQL = `
create table invitation_mails (
  id bigint generated always as identity primary key,
  sender_id uuid not null references users on delete cascade,
  recipient_hash text not null,
  sent_at timestamptz not null
);
create index on invitation_mails (sender_id);

create table studio_deletions (
  studio_id uuid primary key references studios on delete cascade
);

create index on staff (user_id);
`;
