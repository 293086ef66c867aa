-- A tile that one API has cut, for the others to send. A crash empties it, and they are cut again.
create unlogged table radar_tiles (
  slot integer primary key,
  name text not null,
  cut_at timestamptz not null,
  data bytea not null
);
-- Already compressed.
alter table radar_tiles alter data set storage external;
alter table official_warnings drop bounds, drop ends_at;
