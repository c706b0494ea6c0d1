create table public.source_events (
  id uuid primary key default gen_random_uuid(),
  url text not null unique check (url ~* '^https?://'),
  title text not null,
  domain text not null,
  seen_at timestamptz not null default now(),
  language text not null default 'en',
  source text not null,
  issuer text not null,
  published_at timestamptz not null,
  body text not null
);
create index on public.source_events (published_at);

create type public.topic_status as enum ('draft', 'published', 'flagged', 'unpublished');

create table public.topics (
  id uuid primary key default gen_random_uuid(),
  title text not null,
  event_date date not null,
  published_on date not null,
  read_text text not null,
  understand_text text not null,
  remember_facts text[] not null,
  source_event_ids uuid[] not null default '{}',
  status public.topic_status not null default 'draft',
  is_sample boolean not null default false,
  corrected_at timestamptz,
  revision bigint not null default 0,
  constraint title_has_1_to_160_characters check (
    status = 'draft' or char_length(trim(title)) between 1 and 160),
  constraint read_has_60_to_90_words check (
    status = 'draft' or regexp_count(read_text, '\S+') between 60 and 90),
  constraint understand_is_not_empty check (status = 'draft' or understand_text ~ '\S'),
  constraint remember_has_4_to_6_facts check (
    status = 'draft' or cardinality(remember_facts) between 4 and 6)
);
create index on public.topics (revision);

-- What differs by exam. A thin day can place an earlier topic, so the edition day is here too.
create table public.topic_exams (
  topic_id uuid not null references public.topics on delete cascade,
  exam_id public.exam_id not null,
  published_on date not null,
  subject text not null,
  importance smallint not null check (importance between 1 and 3),
  why_angle text not null check (why_angle ~ '\S'),
  sample_question text not null check (sample_question ~ '\S'),
  sample_options text[] not null check (cardinality(sample_options) = 4),
  sample_correct_index smallint not null check (sample_correct_index between 0 and 3),
  sample_explanation text not null,
  primary key (topic_id, exam_id)
);
create index on public.topic_exams (exam_id, published_on, topic_id);
create index on public.topic_exams (published_on, topic_id);

create table public.questions (
  id uuid primary key default gen_random_uuid(),
  topic_id uuid not null references public.topics on delete cascade,
  stem text not null,
  options text[] not null check (cardinality(options) = 4),
  correct_index smallint not null check (correct_index between 0 and 3),
  explanation text not null,
  withdrawn_at timestamptz
);
create index on public.questions (topic_id);

-- Devices ask for what changed since a revision. Writers take turns, so revisions commit in order
-- and a device can never step over one.
create sequence private.topic_revision;

create function private.wait_for_topic_writers() returns trigger
language plpgsql set search_path = '' as $$
begin
  perform pg_advisory_xact_lock(hashtext('topic_revision'));
  return null;
end $$;

create function private.stamp_topic_revision() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  new.revision := nextval('private.topic_revision');
  return new;
end $$;

create function private.touch_topic() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  update public.topics set revision = revision where id = new.topic_id;
  return null;
end $$;

create trigger take_turns before insert or update on public.topics
  for each statement execute function private.wait_for_topic_writers();
create trigger stamp_revision before insert or update on public.topics
  for each row execute function private.stamp_topic_revision();
create trigger touch_topic after insert or update on public.topic_exams
  for each row execute function private.touch_topic();

-- A flagged topic stays readable, or one reader could hide it from everyone.
create view private.readable_topics as
  select * from public.topics where status in ('published', 'flagged');

alter table public.source_events enable row level security;
alter table public.topics enable row level security;
alter table public.topic_exams enable row level security;
alter table public.questions enable row level security;

create policy "readers see what is published" on public.topics for select to authenticated
  using (status in ('published', 'flagged'));
create policy "readers see what is published" on public.topic_exams for select to authenticated
  using (exists (select from public.topics where id = topic_id));

-- Remember and Why it matters have no column grant: they leave only through topic_texts.
grant select (id, title, event_date, published_on, read_text, understand_text, status, is_sample, corrected_at)
  on public.topics to authenticated;
grant select (topic_id, exam_id, published_on, subject, importance)
  on public.topic_exams to authenticated;
