-- One row for each radar that a place or an open map has needed.
create table radar_feeds (
  site_id text primary key,
  wanted_since timestamptz not null,
  wanted_until timestamptz not null,
  -- When the live bucket and the archive were last asked.
  checked_at timestamptz,
  filled_at timestamptz,
  newest_at timestamptz,
  -- Rises with every stored sweep, and so outdates each process's cache.
  revision bigint not null default 0,
  -- The position that the radar's own data gives.
  site jsonb,
  -- How far the live chunks have been read.
  chunk_cursor jsonb,
  -- Archive files that have been read, sound or not.
  read_keys text[] not null default '{}'
);

-- A partition holds an hour, and is dropped whole.
create table radar_sweeps (
  site_id text not null,
  volume_start timestamptz not null,
  cut smallint not null,
  time timestamptz not null,
  tilt_deg float8 not null,
  rays smallint not null,
  gates smallint not null,
  nyquist_ms real,
  is_second_turn boolean not null,
  missing_rays smallint not null,
  ends_volume boolean not null,
  -- Each is a deflated plane of rays * gates bytes.
  reflectivity bytea not null,
  weather bytea not null,
  velocity bytea,
  correlation bytea,
  primary key (site_id, volume_start, cut)
) partition by range (volume_start);

alter table radar_sweeps
  alter reflectivity set storage external,
  alter weather set storage external,
  alter velocity set storage external,
  alter correlation set storage external;

-- A tile that one API has cut, for the others to send. A crash empties it, and they are cut again.
create unlogged table radar_tiles (
  slot integer primary key,
  name text not null,
  cut_at timestamptz not null,
  data bytea not null
);
-- Already compressed.
alter table radar_tiles alter data set storage external;
