create type public.user_role as enum ('aspirant', 'editor');
create type public.access_status as enum ('trial', 'free', 'pro', 'expired');
create type public.plan_id as enum ('monthly', 'yearly');

create table public.users (
  id uuid primary key references auth.users on delete cascade,
  auth_subject text not null unique generated always as (id::text) stored,
  exam_id public.exam_id,
  exam_date date,
  created_at timestamptz not null default now(),
  trial_ends_at timestamptz not null default now() + interval '30 days',
  role public.user_role not null default 'aspirant',
  timezone text not null default 'Asia/Kolkata',
  deletion_requested_at timestamptz,
  -- When each setting was last changed, so that the later change wins.
  settings_stamps jsonb not null default '{}',
  -- The exam cap that the rows in review_items were dated under.
  review_cap_on date,
  -- Milliseconds, rising with every sync that writes.
  sync_clock bigint not null default 0
);

create table public.entitlements (
  user_id uuid primary key references public.users on delete cascade,
  status public.access_status not null default 'trial',
  plan public.plan_id,
  expires_at timestamptz,
  updated_at timestamptz not null default now(),
  check ((plan is null) = (expires_at is null))
);

create table public.study_windows (
  id uuid not null,
  user_id uuid not null references public.users on delete cascade,
  position smallint not null check (position between 1 and 4),
  label text not null check (char_length(label) between 1 and 20),
  start_time text not null check (start_time ~ '^([01]\d|2[0-3]):[0-5]\d$'),
  days smallint[] not null check (days <@ '{0,1,2,3,4,5,6}' and cardinality(days) between 1 and 7),
  minutes smallint not null check (minutes between 5 and 30),
  enabled boolean not null default true,
  primary key (user_id, id),
  unique (user_id, position)
);

-- The server cannot verify a purchase, so it believes only stores that the operator lists here.
create table private.billing_stores (name text primary key);

create unlogged table private.rate_limits (
  user_id uuid not null references public.users on delete cascade,
  action text not null,
  since timestamptz not null default now(),
  calls int not null default 1,
  primary key (user_id, action)
);

alter table public.users enable row level security;
alter table public.entitlements enable row level security;
alter table public.study_windows enable row level security;
alter table private.billing_stores enable row level security;
alter table private.rate_limits enable row level security;

create policy "own row" on public.users for select to authenticated
  using (auth_subject = (select auth.uid())::text);
create policy "own rows" on public.entitlements for select to authenticated
  using (user_id = (select auth.uid()));
create policy "own rows" on public.study_windows for select to authenticated
  using (user_id = (select auth.uid()));
grant select on public.users, public.entitlements, public.study_windows to authenticated;

create function private.to_ms(instant timestamptz) returns bigint
language sql immutable return (extract(epoch from instant - 'epoch'::timestamptz) * 1000)::bigint;

create function private.from_ms(ms bigint) returns timestamptz
language sql immutable return to_timestamp(ms / 1000.0);

-- Every call made for a user starts here. The account begins at its first call, because the auth
-- row exists as soon as anyone asks for a code, and that must not start the trial.
create function private.admit(account uuid, wanted text, calls_a_minute int) returns uuid
language plpgsql set search_path = '' as $$
declare
  used int;
begin
  if not exists (select from public.users where id = account) then
    if not exists (select from auth.users where id = account) then
      perform private.refuse(401, 'Sign in first.');
    end if;
    perform pg_advisory_xact_lock(hashtext(account::text));
    insert into public.users (id) values (account) on conflict do nothing;
    insert into public.entitlements (user_id) values (account) on conflict do nothing;
  end if;

  insert into private.rate_limits as tally (user_id, action) values (account, wanted)
  on conflict (user_id, action) do update set
    calls = case when tally.since > now() - interval '1 minute' then tally.calls + 1 else 1 end,
    since = case when tally.since > now() - interval '1 minute' then tally.since else now() end
  returning calls into used;
  if used > calls_a_minute then
    perform private.refuse(429, 'Too many requests. Try again in a minute.');
  end if;
  return account;
end $$;

-- Access is decided by this, never by the stored status, which only follows it at each sync.
create function private.status_of(account uuid) returns public.access_status
language sql stable set search_path = '' as $$
  select case
    when expires_at > now() then 'pro'
    when trial_ends_at > now() then 'trial'
    when expires_at is null then 'free'
    else 'expired'
  end::public.access_status
  from public.users join public.entitlements on user_id = id
  where id = account
$$;

create function private.settle_entitlement(account uuid) returns void
language plpgsql set search_path = '' as $$
declare
  due public.access_status := private.status_of(account);
begin
  update public.entitlements set status = due, updated_at = now()
  where user_id = account and status <> due;
end $$;

create function public.record_subscription(store text, plan public.plan_id, expires_at timestamptz)
returns void language plpgsql security definer set search_path = '' as $$
declare
  account uuid := private.admit(auth.uid(), 'subscription', 30);
  longest interval := case plan when 'monthly' then '35 days' when 'yearly' then '370 days' end;
begin
  if not exists (select from private.billing_stores where name = store) then
    perform private.refuse(403, 'This store is not registered with the server.');
  end if;
  if (isfinite(expires_at) and expires_at <= now() + longest) is not true then
    perform private.refuse(400, 'The expiry does not fit the plan.');
  end if;
  update public.entitlements
  set plan = record_subscription.plan, expires_at = record_subscription.expires_at, updated_at = now()
  where user_id = account;
  perform private.settle_entitlement(account);
end $$;

-- Asking again keeps the first date.
create function public.request_deletion(account uuid) returns void
language sql security definer set search_path = '' as $$
  select private.admit(account, 'deletion', 10);
  update public.users set deletion_requested_at = coalesce(deletion_requested_at, now())
  where id = account;
$$;

create function public.keep_account() returns void
language sql security definer set search_path = '' as $$
  select private.admit(auth.uid(), 'keep', 10);
  update public.users set deletion_requested_at = null where id = auth.uid();
$$;

-- A day short of the promised 30, so that a job that runs late still keeps the promise.
create function private.erasure_time(requested_at timestamptz) returns timestamptz
language sql stable return requested_at + interval '29 days';

create function private.erase_accounts() returns int
language plpgsql set search_path = '' as $$
declare
  accounts uuid[] := array(
    select id from public.users
    where private.erasure_time(deletion_requested_at) <= now() for update);
begin
  -- These three name the user without a foreign key; everything else cascades from auth.users.
  delete from auth.audit_log_entries
  where array[payload ->> 'actor_id', payload -> 'traits' ->> 'user_id'] && accounts::text[];
  delete from auth.refresh_tokens where user_id::text = any (accounts::text[]);
  delete from auth.flow_state where user_id = any (accounts);
  delete from auth.users where id = any (accounts);
  return cardinality(accounts);
end $$;

grant execute on function public.record_subscription, public.keep_account to authenticated;
grant execute on function public.request_deletion to service_role;
