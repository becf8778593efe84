// These tables hold only ids and counts, so deleting a member leaves no personal data in them.
export const SYNC_SQL = `
create table revisions (
  studio_id uuid not null references studios on delete cascade,
  revision bigint not null,
  tag uuid not null default gen_random_uuid(),
  change_count int not null,
  created_at timestamptz not null,
  primary key (studio_id, revision)
);

create table tombstones (
  studio_id uuid not null references studios on delete cascade,
  id text not null,
  collection text not null,
  merged_into uuid,
  revision bigint not null,
  primary key (studio_id, id, collection)
);
create index on tombstones (studio_id, revision);

create table applied_writes (
  studio_id uuid not null references studios on delete cascade,
  id uuid not null,
  status int not null,
  code text,
  primary key (studio_id, id)
);
`;
