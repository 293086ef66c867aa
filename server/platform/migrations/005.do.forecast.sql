-- The newest of its rows in station_issues.
alter table stations add issued_at timestamptz;

-- The models and our blend at a station, as they stood when issued. Rows never change.
create table station_issues (
  station_id text not null references stations on delete cascade,
  field text not null,
  issued_at timestamptz not null,
  start timestamptz not null,
  -- The format's version, and the names and lengths of the arrays in `series`.
  layout jsonb not null,
  series bytea not null,
  primary key (station_id, field, issued_at)
);
create index on station_issues (issued_at);

create table station_tunings (
  station_id text primary key references stations on delete cascade,
  tuned_at timestamptz not null,
  fields jsonb not null
);
