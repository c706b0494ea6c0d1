create type public.rating as enum ('again', 'shaky', 'good', 'easy');
create type public.review_event_kind as enum ('rate', 'undo', 'read', 'rest');

-- Numbers what a user's devices must learn of. One user's syncs take turns, so for each user the
-- numbers commit in order.
create sequence private.change_number;

-- The record. The two tables below it are derived from these events.
create table public.review_events (
  user_id uuid not null references public.users on delete cascade,
  id uuid not null,
  topic_id uuid not null references public.topics,
  kind public.review_event_kind not null,
  happened_at timestamptz not null,
  happened_on date not null,
  rating public.rating,
  importance smallint check (importance between 1 and 3),
  voids uuid,
  change_number bigint not null default nextval('private.change_number'),
  primary key (user_id, id),
  check ((kind = 'rate') = (rating is not null and importance is not null)),
  check ((kind = 'undo') = (voids is not null))
);
create index on public.review_events (user_id, change_number);
create index on public.review_events (user_id, topic_id);

create table public.read_records (
  user_id uuid not null references public.users on delete cascade,
  topic_id uuid not null references public.topics,
  read_at timestamptz not null,
  primary key (user_id, topic_id)
);

create table public.review_items (
  id uuid not null default gen_random_uuid(),
  user_id uuid not null references public.users on delete cascade,
  topic_id uuid not null references public.topics,
  ease numeric(3, 2) not null check (ease between 1.3 and 2.8),
  interval_days int not null check (interval_days between 0 and 3650),
  due_on date not null,
  lapses int not null check (lapses >= 0),
  last_rating public.rating not null,
  is_resting boolean not null default false,
  primary key (user_id, topic_id)
);

alter table public.review_events enable row level security;
alter table public.read_records enable row level security;
alter table public.review_items enable row level security;

create policy "own rows" on public.review_events for select to authenticated
  using (user_id = (select auth.uid()));
create policy "own rows" on public.read_records for select to authenticated
  using (user_id = (select auth.uid()));
create policy "own rows" on public.review_items for select to authenticated
  using (user_id = (select auth.uid()));
grant select on public.review_events, public.read_records, public.review_items to authenticated;
