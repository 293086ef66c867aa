-- The last good copy of each provider's file, shared by all users.
create table outdoor_feeds (
  -- The format's version, the kind of file, and what picks one of that kind.
  key text primary key,
  value json,
  fetched_at timestamptz,
  -- When a refresh was last queued. A good reply clears it.
  asked_at timestamptz,
  has_failed boolean not null default false,
  used_at timestamptz not null
);

create table station_choices (
  place_id uuid not null references places on delete cascade,
  kind text not null check (kind in ('tide', 'buoy', 'reservoir')),
  station_id text not null,
  primary key (place_id, kind)
);
