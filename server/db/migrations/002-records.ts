// Every key includes studio_id, so that no row can refer to another studio's record.
// template_id columns have no foreign key: deleting a template changes no session or sold card.
export const RECORDS_SQL = `
create table studios (
  id uuid primary key,
  name text not null check (length(name) between 1 and 60),
  currency text not null check (currency ~ '^[A-Z]{3}$'),
  time_zone text not null,
  booking_enabled boolean not null,
  slug text not null unique,
  booking_cutoff_hours int not null check (booking_cutoff_hours >= 0),
  created_at timestamptz not null,
  revision bigint not null
);

create table staff (
  studio_id uuid not null references studios on delete cascade,
  id uuid not null,
  -- No foreign key: records keep their author's id after the account is closed.
  user_id uuid,
  role text not null check (role in ('owner', 'assistant')),
  name text,
  email text,
  status text not null check (status in ('invited', 'active', 'removed')),
  invited_at timestamptz not null,
  revision bigint not null,
  primary key (studio_id, id),
  unique (email, studio_id),
  check (status <> 'active' or user_id is not null)
);
create unique index on staff (user_id) where status = 'active';

create table members (
  studio_id uuid not null references studios on delete cascade,
  id uuid not null,
  first_name text not null check (first_name <> ''),
  last_name text,
  email text,
  phone text,
  notes text not null,
  assigned_template_ids uuid[] not null,
  archived boolean not null,
  due_balance bigint not null,
  last_method text check (last_method in ('cash', 'card')),
  created_at timestamptz not null,
  updated_at timestamptz not null,
  revision bigint not null,
  primary key (studio_id, id)
);
create index on members (studio_id, revision);
create index on members (email, studio_id);

create table class_templates (
  studio_id uuid not null references studios on delete cascade,
  id uuid not null,
  title text not null check (length(title) between 1 and 60),
  duration_min int not null check (duration_min between 5 and 300),
  capacity int not null check (capacity between 1 and 200),
  price bigint not null check (price >= 0),
  colour text not null,
  location text,
  weekday int check (weekday between 0 and 6),
  start_time text,
  scheduled_until timestamptz,
  revision bigint not null,
  primary key (studio_id, id)
);

create table sessions (
  studio_id uuid not null references studios on delete cascade,
  id uuid not null,
  template_id uuid,
  series_id uuid,
  title text not null check (length(title) between 1 and 60),
  starts_at timestamptz not null,
  duration_min int not null check (duration_min between 5 and 300),
  capacity int not null check (capacity between 1 and 200),
  price bigint not null check (price >= 0),
  colour text not null,
  location text,
  published boolean not null,
  status text not null check (status in ('scheduled', 'closed', 'cancelled')),
  closed_at timestamptz,
  updated_at timestamptz not null,
  revision bigint not null,
  primary key (studio_id, id)
);
create index on sessions (studio_id, revision);
create index on sessions (studio_id, starts_at);
create index on sessions (template_id, starts_at);

create table attendances (
  studio_id uuid not null references studios on delete cascade,
  id text not null check (id = session_id || ':' || member_id),
  session_id uuid not null,
  member_id uuid not null,
  source text not null check (source in ('roster', 'walkin', 'online')),
  attended boolean not null,
  checked_in_at timestamptz,
  payment_id uuid,
  replaced_payment jsonb,
  updated_by uuid not null,
  revision bigint not null,
  primary key (studio_id, id),
  unique (session_id, member_id, studio_id),
  foreign key (studio_id, session_id) references sessions deferrable initially deferred,
  foreign key (studio_id, member_id) references members deferrable initially deferred
);
create index on attendances (studio_id, revision);
create index on attendances (member_id);

create table bookings (
  studio_id uuid not null references studios on delete cascade,
  id uuid not null,
  session_id uuid not null,
  member_id uuid not null,
  name text not null,
  email text,
  source text not null check (source in ('online', 'studio')),
  status text not null check (status in ('confirmed', 'cancelled')),
  created_at timestamptz not null,
  revision bigint not null,
  primary key (studio_id, id),
  foreign key (studio_id, session_id) references sessions deferrable initially deferred,
  foreign key (studio_id, member_id) references members deferrable initially deferred,
  exclude (session_id with =, member_id with =, studio_id with =)
    where (status = 'confirmed') deferrable initially deferred
);
create index on bookings (studio_id, revision);
create index on bookings (session_id);
create index on bookings (member_id);

create table stamp_card_templates (
  studio_id uuid not null references studios on delete cascade,
  id uuid not null,
  name text not null check (length(name) between 1 and 60),
  stamps int not null check (stamps between 1 and 100),
  price bigint not null check (price >= 0),
  valid_days int check (valid_days > 0),
  sold_count int not null,
  revision bigint not null,
  primary key (studio_id, id)
);

create table stamp_cards (
  studio_id uuid not null references studios on delete cascade,
  id uuid not null,
  member_id uuid not null,
  template_id uuid,
  name text not null,
  price bigint not null check (price >= 0),
  total int not null check (total between 1 and 100),
  opening_balance int not null check (opening_balance >= 0),
  remaining int not null check (remaining >= 0),
  used_count int not null check (used_count >= 0),
  event_count int not null,
  purchased_at timestamptz not null,
  expires_at timestamptz,
  voided_at timestamptz,
  legacy boolean not null,
  revision bigint not null,
  primary key (studio_id, id),
  foreign key (studio_id, member_id) references members deferrable initially deferred
);
create index on stamp_cards (studio_id, revision);
create index on stamp_cards (member_id, purchased_at);

create table payments (
  studio_id uuid not null references studios on delete cascade,
  id uuid not null,
  member_id uuid not null,
  attendance_id text,
  stamp_card_id uuid,
  method text not null check (method in ('cash', 'card', 'stamp', 'free', 'due')),
  amount bigint not null check (amount >= 0),
  kind text not null check (kind in ('class', 'cardSale', 'settlement')),
  settles_payment_ids uuid[] not null,
  settled_amount bigint not null check (settled_amount between 0 and amount),
  title text,
  session_id uuid,
  session_starts_at timestamptz,
  created_at timestamptz not null,
  created_by uuid not null,
  revision bigint not null,
  primary key (studio_id, id),
  unique (attendance_id, studio_id) deferrable initially deferred,
  foreign key (studio_id, member_id) references members deferrable initially deferred,
  foreign key (studio_id, attendance_id) references attendances deferrable initially deferred,
  foreign key (studio_id, stamp_card_id) references stamp_cards deferrable initially deferred,
  check (method <> 'stamp' or stamp_card_id is not null),
  check (kind <> 'settlement' or method in ('cash', 'card'))
);
create index on payments (studio_id, revision);
create index on payments (studio_id, created_at);
create index on payments (member_id, created_at);
create index on payments (member_id) where method = 'due' or kind <> 'class';
create index on payments (session_id) where session_id is not null;
create index on payments (stamp_card_id) where stamp_card_id is not null;
create index on payments (studio_id) where method = 'due' and settled_amount < amount;

create table stamp_events (
  studio_id uuid not null references studios on delete cascade,
  id uuid not null,
  stamp_card_id uuid not null,
  sequence int not null,
  type text not null check (type in ('purchase', 'use', 'refund', 'adjust')),
  correction text check (correction in ('stamps', 'expiry', 'void')),
  delta int not null,
  balance_after int check (balance_after >= 0),
  attendance_id text,
  note text,
  expires_at timestamptz,
  title text,
  session_id uuid,
  session_starts_at timestamptz,
  at timestamptz not null,
  created_by uuid not null,
  revision bigint not null,
  primary key (studio_id, id),
  unique (stamp_card_id, sequence, studio_id),
  foreign key (studio_id, stamp_card_id) references stamp_cards deferrable initially deferred
);
create index on stamp_events (studio_id, revision);
create index on stamp_events (studio_id, at);

create table reviews (
  studio_id uuid not null references studios on delete cascade,
  id uuid not null,
  kind text not null,
  status text not null check (status in ('open', 'kept', 'restored')),
  member_id uuid,
  payment jsonb,
  replacement jsonb,
  refusal_code text,
  title text,
  session_id uuid,
  session_starts_at timestamptz,
  created_at timestamptz not null,
  created_by uuid not null,
  revision bigint not null,
  primary key (studio_id, id),
  foreign key (studio_id, member_id) references members deferrable initially deferred
);
create index on reviews (studio_id, revision);
create index on reviews (member_id);
`;
