create table official_cells (
  station_id text primary key references stations on delete cascade,
  -- The path of its cell in the NWS grid; null where the NWS has no forecast.
  cell text,
  checked_at timestamptz not null
);

-- The NWS forecast as it stood when ours was issued. Rows never change.
create table official_issues (
  station_id text not null references stations on delete cascade,
  issued_at timestamptz not null,
  start timestamptz not null,
  -- °C for each hour from `start`.
  temp real[] not null,
  -- [{from, to, mm}], times in milliseconds.
  precip jsonb not null,
  primary key (station_id, issued_at)
);
create index on official_issues (issued_at);

-- Derived: a row that is deleted is computed again within minutes.
create table station_scores (
  station_id text primary key references stations on delete cascade,
  scored_at timestamptz not null,
  due_at timestamptz not null,
  scores jsonb not null
);
