-- What the pipeline works out once about a release. `story` is the address of the first release
-- that told the same event, and is null until the release has been grouped. A site can list a
-- text long after its date, such as a judgment's summary, and it is news from then.
alter table public.source_events
  add column is_sample boolean not null default false,
  add column listed_at timestamptz,
  add column news_at timestamptz generated always as (greatest(published_at, listed_at)) stored,
  add column story text,
  add column fingerprint text,
  add column relevance jsonb;
create index on public.source_events (news_at, url);

-- Stories that have a topic, so that none gets a second.
create table public.story_topics (
  story text primary key,
  topic_id uuid not null unique references public.topics on delete cascade
);

-- One run of the pipeline. A replay publishes the news of `news_day` under a later `day`.
create table public.edition_runs (
  id uuid primary key default gen_random_uuid(),
  day date not null,
  news_day date not null,
  is_sample boolean not null,
  started_at timestamptz not null default now(),
  shortlist jsonb,
  published_at timestamptz,
  report jsonb,
  unique (day, is_sample),
  unique (news_day, is_sample)
);

-- Each attempt at writing a story. A draft passed its checks if it has no problems.
create table public.edition_drafts (
  run_id uuid not null references public.edition_runs on delete cascade,
  story text not null,
  attempt text not null check (attempt in ('first', 'retry')),
  writer text not null,
  draft jsonb,
  problems text[] not null,
  primary key (run_id, story, attempt)
);
create index on public.edition_drafts (story);

-- Every link that a feed has offered, so that each is fetched once.
create table public.feed_items (
  url text primary key,
  feed text not null,
  title text not null,
  published_at timestamptz,
  html text,
  seen_at timestamptz not null,
  tries smallint not null default 0,
  -- Null once the item is stored or given up.
  next_try_at timestamptz,
  problem text
);
create index on public.feed_items (next_try_at) where next_try_at is not null;

-- Each feed is read once a half hour. `skipped` counts the entries left unfetched, by reason.
create table public.feed_polls (
  half_hour timestamptz not null,
  feed text not null,
  new_items int not null default 0,
  skipped jsonb not null default '{}',
  problem text,
  primary key (half_hour, feed)
);

-- One row, which lets one tick work at a time.
create table public.pipeline_lease (
  only_row boolean primary key default true check (only_row),
  holder uuid,
  expires_at timestamptz not null,
  interruptions int not null default 0
);

alter table public.story_topics enable row level security;
alter table public.edition_runs enable row level security;
alter table public.edition_drafts enable row level security;
alter table public.feed_items enable row level security;
alter table public.feed_polls enable row level security;
alter table public.pipeline_lease enable row level security;

-- Null while another tick works; otherwise how many ticks in a row died holding the lease.
-- The lease outlasts the 150 seconds that a hosted function may run.
create function public.take_pipeline_lease(new_holder uuid) returns int
language sql set search_path = '' as $$
  insert into public.pipeline_lease as lease (holder, expires_at)
  values (new_holder, now() + interval '170 seconds')
  on conflict (only_row) do update
    set holder = excluded.holder, expires_at = excluded.expires_at,
      interruptions = case when lease.holder is null then 0 else lease.interruptions + 1 end
    where lease.holder is null or lease.expires_at < now()
  returning interruptions
$$;

-- A release is stored once. Only a sample's account of it gives way, to the real text.
create function public.add_releases(releases jsonb, as_samples boolean) returns void
language sql set search_path = '' as $$
  select pg_advisory_xact_lock(hashtext('source_events'));
  insert into public.source_events as stored
    (url, title, domain, source, issuer, published_at, listed_at, body, is_sample)
  select distinct on (url) url, title, substring(url from '://([^/:?#]+)'), source, issuer,
    "publishedAt", "listedAt", text, as_samples
  from jsonb_to_recordset(releases) as release (url text, title text, source text, issuer text,
    "publishedAt" timestamptz, "listedAt" timestamptz, text text)
  order by url
  on conflict (url) do update
    set title = excluded.title, source = excluded.source, issuer = excluded.issuer,
      published_at = excluded.published_at, listed_at = excluded.listed_at, body = excluded.body,
      seen_at = now(), is_sample = false, story = null, fingerprint = null, relevance = null
    where stored.is_sample and not as_samples
$$;

create function public.save_grouping(releases jsonb) returns void
language sql set search_path = '' as $$
  select pg_advisory_xact_lock(hashtext('source_events'));
  update public.source_events as stored
  set story = given.story, fingerprint = given.fingerprint, relevance = given.relevance
  from jsonb_to_recordset(releases) as given (url text, story text, fingerprint text, relevance jsonb)
  where stored.url = given.url and stored.story is null
$$;

-- The run to carry on with, or the published one that makes this one needless.
create function public.open_edition_run(for_day date, for_news_day date, of_samples boolean)
returns public.edition_runs
language plpgsql set search_path = '' as $$
declare
  run public.edition_runs;
begin
  perform pg_advisory_xact_lock(hashtext('edition_runs'));
  -- A run that found nothing does not close its day: it starts again once there is more to read.
  delete from public.edition_runs as empty
  where (day = for_day or news_day = for_news_day) and is_sample = of_samples
    and report -> 'published' = '[]' and (day <> for_day or news_day <> for_news_day or exists (
      select from public.source_events where seen_at > empty.published_at));

  -- Samples are only for a database that has nothing else to show.
  select * into run from public.edition_runs
  where published_at is not null and case
    when of_samples then jsonb_array_length(report -> 'published') > 0
    else not is_sample and (day = for_day or news_day = for_news_day) end
  order by day desc limit 1;
  if found then return run; end if;

  delete from public.edition_runs
  where is_sample = of_samples and (day = for_day) <> (news_day = for_news_day);
  insert into public.edition_runs (day, news_day, is_sample)
  values (for_day, for_news_day, of_samples) on conflict do nothing;
  select * into run from public.edition_runs where day = for_day and is_sample = of_samples;
  return run;
end $$;

-- Publishes a whole edition or nothing. False if another call already has.
create function public.publish_edition(run_id uuid, topics jsonb, run_report jsonb) returns boolean
language plpgsql set search_path = '' as $$
declare
  run public.edition_runs;
  topic record;
  placed_id uuid;
begin
  perform pg_advisory_xact_lock(hashtext('edition_runs'));
  update public.edition_runs set published_at = now(), report = run_report, shortlist = null
  where id = run_id and published_at is null returning * into run;
  if not found then return false; end if;

  for topic in
    select * from jsonb_to_recordset(topics) as given (
      story text, title text, "eventDate" date, "readText" text, "understandText" text,
      "rememberFacts" text[], "sourceUrls" text[], questions jsonb, exams jsonb)
  loop
    select topic_id into placed_id from public.story_topics where story = topic.story;
    if not found then
      insert into public.topics (title, event_date, published_on, read_text, understand_text,
        remember_facts, status, is_sample, source_event_ids)
      values (topic.title, topic."eventDate", run.day, topic."readText", topic."understandText",
        topic."rememberFacts", 'published', run.is_sample,
        array(select id from public.source_events where url = any (topic."sourceUrls")
          order by array_position(topic."sourceUrls", url)))
      returning id into placed_id;

      insert into public.questions (topic_id, stem, options, correct_index, explanation)
      select placed_id, stem, options, "correctIndex", explanation
      from jsonb_to_recordset(topic.questions)
        as question (stem text, options text[], "correctIndex" int, explanation text);

      insert into public.story_topics select topic.story, placed_id where not run.is_sample;
    end if;

    insert into public.topic_exams (topic_id, exam_id, published_on, subject, importance, why_angle,
      sample_question, sample_options, sample_correct_index, sample_explanation)
    select placed_id, "examId", run.day, subject, importance, "whyAngle",
      stem, options, "correctIndex", explanation
    from jsonb_to_recordset(topic.exams) as exam (
        "examId" public.exam_id, subject text, importance int, "whyAngle" text, "sampleQuestion" jsonb),
      jsonb_to_record("sampleQuestion")
        as question (stem text, options text[], "correctIndex" int, explanation text)
    on conflict do nothing;
  end loop;

  -- Once an exam has real topics, its samples move back to the days of their events. They stay
  -- published, because an unpublished topic would leave its readers' revision queues.
  if not run.is_sample then
    update public.topic_exams as placed set published_on = least(sample.event_date, run.day - 1)
    from public.topics as sample
    where sample.id = placed.topic_id and sample.is_sample
      and placed.published_on > least(sample.event_date, run.day - 1)
      and jsonb_path_query_array(topics, '$[*].exams[*].examId') ? placed.exam_id::text;
    update public.topics as sample set published_on = placed.published_on
    from public.topic_exams as placed
    where sample.id = placed.topic_id and sample.is_sample and placed.published_on < sample.published_on;
  end if;
  return true;
end $$;

-- Releases that no topic cites go after 30 days, with the working records. Run reports stay.
-- A link is remembered until it is too old to be collected again.
create function public.prune_pipeline(as_of timestamptz) returns void
language sql set search_path = '' as $$
  delete from public.source_events as release
  where seen_at < as_of - interval '30 days' and not exists (
    select from (select unnest(source_event_ids) as id from public.topics) as cited
    where cited.id = release.id);
  delete from public.edition_drafts using public.edition_runs as run
  where run.id = run_id and run.started_at < as_of - interval '30 days';
  delete from public.feed_polls where half_hour < as_of - interval '30 days';
  delete from public.feed_items where seen_at < as_of - interval '90 days';
$$;

-- A grouped release, with the exams that may not have its story: those that have had it, or all of
-- them once it was dropped with this release at hand, or its topic has been put in doubt.
create view public.grouped_releases with (security_invoker) as
  select release.url, release.title, release.news_at, release.is_sample, release.story,
    release.published_at, release.source, release.fingerprint, release.relevance, topic.id as topic_id,
    case when topic.status <> 'published' or topic.corrected_at is not null or exists (
        select from public.edition_drafts as draft join public.edition_runs as run on run.id = run_id
        where draft.story = release.story and attempt = 'retry' and problems <> '{}'
          and run.published_at > release.seen_at and not run.is_sample)
      then enum_range(null::public.exam_id)
      else array(select exam_id from public.topic_exams where topic_id = topic.id) end as closed_to,
    array(
      select url from unnest(topic.source_event_ids) with ordinality as cited (id, place)
      join public.source_events using (id) order by place) as cited_urls
  from public.source_events as release
  left join public.story_topics using (story)
  left join public.topics as topic on topic.id = story_topics.topic_id
  where release.story is not null;

grant execute on function public.take_pipeline_lease, public.add_releases, public.open_edition_run,
  public.save_grouping, public.publish_edition, public.prune_pipeline to service_role;
