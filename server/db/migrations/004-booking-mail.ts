// Both tables cascade, so deleting a member or a studio removes its unsent mail and cancel links.
export const BOOKING_MAIL_SQL = `
create table mail_outbox (
  id bigint generated always as identity primary key,
  studio_id uuid not null references studios on delete cascade,
  member_id uuid not null,
  content jsonb not null,
  attempt_count int not null default 0,
  next_attempt_at timestamptz not null,
  expires_at timestamptz not null,
  foreign key (studio_id, member_id) references members on delete cascade
);
create index on mail_outbox (next_attempt_at);
create index on mail_outbox (studio_id, member_id, id);

create table cancel_tokens (
  token_hash text primary key,
  studio_id uuid not null,
  booking_id uuid not null,
  foreign key (studio_id, booking_id) references bookings on delete cascade
);
create index on cancel_tokens (booking_id);

create index on bookings (email, created_at) where source = 'online';
`;
