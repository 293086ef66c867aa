create table users (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  password_hash text not null,
  email_confirmed_at timestamptz,
  created_at timestamptz not null,
  trial_ends_at timestamptz not null,
  promo_code text,
  plan text check (plan in ('monthly', 'yearly')),
  paid_until timestamptz,
  -- The user may use weather routes, and gets alerts, before this time.
  entitled_until timestamptz generated always as (greatest(trial_ends_at, paid_until)) stored,
  -- Only what the user has chosen, so that later releases can add settings.
  preferences jsonb not null default '{}',
  places_revision integer not null default 0
);

create table sessions (
  token_hash bytea primary key,
  user_id uuid not null references users on delete cascade,
  created_at timestamptz not null,
  expires_at timestamptz not null
);
create index on sessions (user_id);

create table promo_codes (
  code text primary key,
  partner text not null,
  days integer not null check (days > 0),
  created_at timestamptz not null,
  retired_at timestamptz
);

create table mail_codes (
  id uuid not null unique default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  purpose text not null check (purpose in ('confirm', 'reset')),
  -- Null until the mail goes out: the code is made then, and is never stored.
  code_hash bytea,
  tries integer not null default 0,
  expires_at timestamptz not null,
  sent_at timestamptz,
  primary key (user_id, purpose)
);

create table mail_outbox (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  subject text not null,
  body text not null,
  expires_at timestamptz not null
);
create index on mail_outbox (user_id);

create table rate_limits (
  subject_hash bytea not null,
  name text not null,
  count integer not null,
  ends_at timestamptz not null,
  primary key (subject_hash, name)
);
