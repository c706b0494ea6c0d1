create type public.test_kind as enum ('weekly', 'sectional');

-- A weekly set is shared by an exam's users; a sectional test belongs to the user who asked for it.
create table public.test_sets (
  id uuid primary key default gen_random_uuid(),
  exam_id public.exam_id not null,
  kind public.test_kind not null,
  section text,
  week_start date check (extract(dow from week_start) = 1),
  question_ids uuid[] not null check (cardinality(question_ids) in (10, 20)),
  user_id uuid references public.users on delete cascade,
  created_at timestamptz not null default now(),
  unique (exam_id, week_start),
  check ((kind = 'weekly') = (week_start is not null)),
  check ((kind = 'sectional') = (section is not null and user_id is not null))
);
create index on public.test_sets (user_id, created_at);

create table public.test_attempts (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references public.users on delete cascade,
  test_set_id uuid not null references public.test_sets on delete cascade,
  -- In the order of the set's question_ids; -1 is a skipped question.
  answers smallint[] not null check (answers <@ '{-1,0,1,2,3}'),
  score int not null check (score between 0 and cardinality(answers)),
  started_at timestamptz not null,
  submitted_at timestamptz,
  answered_at timestamptz not null,
  change_number bigint not null default nextval('private.change_number'),
  unique (user_id, test_set_id)
);
create index on public.test_attempts (test_set_id);

alter table public.test_sets enable row level security;
alter table public.test_attempts enable row level security;
create policy "own rows" on public.test_attempts for select to authenticated
  using (user_id = (select auth.uid()));
grant select on public.test_attempts to authenticated;

create view private.live_questions as
  select question.* from public.questions as question
  join private.readable_topics as topic on topic.id = question.topic_id
  where question.withdrawn_at is null;

-- The right option for each place in a set; null where the question has been withdrawn.
create function private.answer_key(question_ids uuid[]) returns smallint[]
language sql stable set search_path = '' as $$
  select array_agg((select correct_index from private.live_questions where id = listed.id) order by place)
  from unnest(question_ids) with ordinality as listed (id, place)
$$;

-- The first Sunday that is a week or more after the user's first read.
create function private.first_weekly_set_on(account uuid) returns date
language sql stable set search_path = '' as $$
  select week_later + (7 - extract(dow from week_later)::int) % 7
  from (
    select private.ist_day(min(read_at)) + 7 from public.read_records where user_id = account
  ) as first_read (week_later)
$$;

create function private.sets_open_to(account uuid) returns setof public.test_sets
language sql stable as $$
  select * from public.test_sets where user_id = account
  union all
  select * from public.test_sets
  where user_id is null and week_start + 6 >= (select private.first_weekly_set_on(account))
$$;

-- The Test tab: a year of weekly sets, the last 20 sectional tests, and how many questions each
-- section has, counted up to the 20 that a test can take.
create function public.test_overview(exam public.exam_id, sections text[]) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  account uuid := private.admit(auth.uid(), 'test overview', 120);
begin
  if cardinality(sections) > 30 then
    perform private.refuse(413, 'Ask for at most 30 sections.');
  end if;
  return jsonb_build_object(
    'sets', array(
      select jsonb_build_object('id', id, 'section', section, 'weekStart', week_start,
        'createdOn', private.ist_day(created_at), 'answerKey', private.answer_key(question_ids))
      from (
        select *, row_number() over (partition by kind order by week_start desc, created_at desc)
        from private.sets_open_to(account) where exam_id = exam
      ) as sets
      where row_number <= case kind when 'weekly' then 53 else 20 end
      order by row_number),
    'sections', array(
      select jsonb_build_object('name', name, 'questionCount', (
        select count(*) from (
          select from public.topic_exams join private.live_questions using (topic_id)
          where exam_id = exam and subject = name limit 20
        ) as enough))
      from unnest(sections) as name));
end $$;

create function public.test_paper(set_id text) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  account uuid := private.admit(auth.uid(), 'test paper', 120);
  paper public.test_sets;
begin
  select * into paper from private.sets_open_to(account) where id::text = set_id;
  if not found then
    perform private.refuse(404, 'This test is not available.');
  end if;
  return jsonb_build_object(
    'id', paper.id, 'section', paper.section, 'weekStart', paper.week_start,
    'answerKey', private.answer_key(paper.question_ids),
    'questions', array(
      select jsonb_build_object('place', place - 1, 'stem', stem, 'options', options,
        'correctIndex', correct_index, 'explanation', explanation, 'topicId', topic_id,
        'topicTitle', (select title from public.topics where id = topic_id))
      from unnest(paper.question_ids) with ordinality as listed (id, place)
      join private.live_questions using (id)
      order by place));
end $$;

create index on public.topic_exams (exam_id, subject, published_on, topic_id);

-- Draws on the section's 200 newest topics: one question from each before a second from any, and
-- the topics that the user has read before the others.
create function public.create_sectional_test(exam public.exam_id, section text, question_count int)
returns uuid language plpgsql security definer set search_path = '' as $$
declare
  account uuid := private.admit(auth.uid(), 'sectional test', 30);
  chosen uuid[];
  set_id uuid;
begin
  if (question_count in (10, 20)) is not true then
    perform private.refuse(400, 'A test has 10 or 20 questions.');
  end if;
  chosen := array(
    select id
    from (
      select topic_id from public.topic_exams
      where exam_id = exam and subject = section order by published_on desc limit 200
    ) as recent
    join private.live_questions as question using (topic_id)
    order by
      row_number() over (partition by topic_id order by random()),
      not exists (
        select from public.read_records where user_id = account and topic_id = question.topic_id),
      random()
    limit question_count);
  if cardinality(chosen) < question_count then
    perform private.refuse(409, format('This section has only %s questions so far.', cardinality(chosen)));
  end if;
  insert into public.test_sets (exam_id, kind, section, question_ids, user_id)
  values (exam, 'sectional', section, chosen, account) returning id into set_id;
  return set_id;
end $$;

-- Questions on the week's topics, and on the nearest others in case the week was thin.
create function public.weekly_candidates(exam public.exam_id, week_start date)
returns table (id uuid, topic_id uuid, subject text, importance smallint, is_from_week boolean)
language sql stable security definer set search_path = '' as $$
  select question.id, topic_id, subject, importance, published_on between week_start and week_start + 6
  from (
    (select * from public.topic_exams where exam_id = exam and published_on <= week_start + 6
      order by published_on desc limit 120)
    union all
    (select * from public.topic_exams where exam_id = exam and published_on > week_start + 6
      order by published_on limit 20)
  ) as nearest
  join private.live_questions as question using (topic_id)
  order by question.id
$$;

grant execute on function public.test_overview, public.test_paper, public.create_sectional_test
  to authenticated;
grant execute on function public.weekly_candidates to service_role;
