create table presets (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users (id) on delete cascade,
  position bigint generated always as identity,
  name text not null,
  text text not null,
  mode text not null check (mode in ('dsl', 'natural')),
  pinned boolean not null,
  created_at timestamptz not null,
  last_run_at timestamptz
);

create index on presets (user_id, position);
create unique index on presets (user_id) where pinned;
