-- One row for each 20-second file of a lightning satellite.
create table lightning_files (
  start_time timestamptz not null,
  satellite text not null,
  -- Latitude, longitude and seconds after the start, for each flash. Null for a corrupt file.
  flashes real[],
  primary key (start_time, satellite)
);

-- When each satellite's files were last looked for, with or without success.
create table lightning_checks (
  satellite text primary key,
  checked_at timestamptz not null
);
