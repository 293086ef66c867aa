-- Some consecutive steps of one run. A block is written in one transaction and never changed.
create table model_blocks (
  id integer primary key generated always as identity,
  model text not null,
  run_time timestamptz not null,
  -- Part 0 is the ground; parts 1 to last_part hold the steps in order.
  part smallint not null,
  last_part smallint not null,
  -- The partition of model_tiles that holds its areas.
  shelf text not null,
  grid jsonb not null,
  steps jsonb not null,
  format smallint not null default 1,
  attempts smallint not null,
  -- Set while something is missing from the block and another attempt is planned.
  retry_at timestamptz,
  unique (model, run_time, part)
);

-- Sheet 0 has a row for each small area, with all of the block's steps and fields.
-- Every other sheet is one field of one step at one map scale, in larger patches.
create table model_tiles (
  shelf text not null,
  block integer not null,
  sheet integer not null,
  tile integer not null,
  data bytea not null
) partition by list (shelf);
create index on model_tiles (block, sheet, tile);
-- Already compressed.
alter table model_tiles alter data set storage external;
