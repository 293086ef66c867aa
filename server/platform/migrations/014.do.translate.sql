-- The model that phones download. An install replaces it in one transaction.
create table language_models (
  id integer generated always as identity primary key,
  name text not null,
  licence text not null,
  part_bytes integer not null,
  -- Null only inside the transaction that installs it.
  sha256 text
);

create table language_model_parts (
  model_id integer not null references language_models on delete cascade,
  part integer not null,
  sha256 text not null,
  bytes bytea not null,
  primary key (model_id, part)
);

-- Quantised weights don't compress.
alter table language_model_parts alter column bytes set storage external;
