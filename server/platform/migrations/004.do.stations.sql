create table stations (
  id text primary key,
  name text not null,
  lat double precision not null,
  lon double precision not null,
  elevation_m real not null,
  country text,
  -- Its newest temperature in the file of all stations' latest reports.
  reported_at timestamptz,
  -- A bit for each UTC hour at which it was last found silent. Small airports close at night.
  silent_hours integer not null default 0,
  followed_until timestamptz,
  -- Its reports have been fetched up to this time.
  fetched_until timestamptz
);
create index on stations (lat);
create index on stations (reported_at);

create table observations (
  station_id text not null references stations on delete cascade,
  day timestamptz not null,
  field text not null,
  -- The 24 hours of the UTC day.
  hourly real[] not null,
  primary key (station_id, day, field)
);
create index on observations (day);
