create table places (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  name text not null,
  lat double precision not null check (lat between -90 and 90),
  lon double precision not null check (lon between -180 and 180),
  is_current boolean not null,
  sort_order integer not null,
  time_zone text not null,
  elevation_m integer not null,
  -- When it was added or, for the device's place, last reported.
  located_at timestamptz not null
);
create index on places (user_id, sort_order);
create unique index on places (user_id) where is_current;
create index on places (lat, lon);
