-- One row for each archive file: a station list, a station's days, or a year of its hours.
create table history_files (
  key text primary key,
  format_version smallint not null,
  -- Null with fetched_at set means that the archive has no such file.
  packed bytea,
  fetched_at timestamptz,
  failed_at timestamptz,
  used_at timestamptz not null
);

alter table history_files alter packed set storage external;
