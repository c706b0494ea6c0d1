create table public.flags (
  id uuid not null,
  topic_id uuid not null references public.topics on delete cascade,
  user_id uuid not null references public.users on delete cascade,
  reason text not null check (char_length(reason) between 1 and 300),
  created_at timestamptz not null default now(),
  resolved_at timestamptz,
  primary key (user_id, id)
);
create index on public.flags (topic_id, created_at) where resolved_at is null;

alter table public.flags enable row level security;
create policy "own rows" on public.flags for select to authenticated
  using (user_id = (select auth.uid()));
grant select on public.flags to authenticated;

create function public.file_flag(account uuid, flag_id uuid, topic uuid, reason text) returns void
language plpgsql security definer set search_path = '' as $$
declare
  standing public.topic_status;
begin
  perform private.admit(account, 'flag', 20);
  select status into standing from public.topics where id = topic and status <> 'draft';
  if not found then
    perform private.refuse(404, 'This topic does not exist.');
  end if;
  insert into public.flags (id, topic_id, user_id, reason, resolved_at)
  values (flag_id, topic, account, reason, case standing when 'unpublished' then now() end)
  on conflict do nothing;
  if found and standing = 'published' then
    update public.topics set status = 'flagged' where id = topic and status = 'published';
  end if;
end $$;

create function private.admit_editor() returns void
language plpgsql set search_path = '' as $$
begin
  perform private.admit(auth.uid(), 'review', 300);
  if not exists (select from public.users where id = auth.uid() and role = 'editor') then
    perform private.refuse(403, 'Only editors can review topics.');
  end if;
end $$;

-- The 50 topics that have waited longest, each with its 20 newest reasons.
create function public.flagged_topics() returns jsonb
language sql security definer set search_path = '' as $$
  select private.admit_editor();
  select to_jsonb(array(
    select jsonb_build_object(
      'id', id, 'revision', revision, 'title', title, 'eventDate', event_date, 'flagCount', flag_count,
      'readText', read_text, 'understandText', understand_text, 'rememberFacts', remember_facts,
      'angles', array(
        select jsonb_build_object('examId', exam_id, 'whyAngle', why_angle,
          'sampleQuestion', jsonb_build_object('stem', sample_question, 'options', sample_options,
            'correctIndex', sample_correct_index, 'explanation', sample_explanation))
        from public.topic_exams where topic_id = topic.id order by exam_id),
      'sources', array(
        select jsonb_build_object('url', url, 'name', title)
        from public.source_events where id = any (source_event_ids)),
      'reasons', array(
        select reason from public.flags where topic_id = topic.id and resolved_at is null
        order by created_at desc limit 20))
    from (
      select topic_id as id, count(*) as flag_count, min(created_at) as waiting_since
      from public.flags where resolved_at is null group by topic_id order by waiting_since limit 50
    ) as waiting
    join private.readable_topics as topic using (id)
    order by waiting_since));
$$;

-- Every verdict starts here. It refuses one that was reached on an older text, and leaves open the
-- reports that came after those the editor saw.
create function private.close_flags(topic uuid, seen_revision bigint, seen_flags int) returns void
language plpgsql set search_path = '' as $$
begin
  perform private.admit_editor();
  update public.topics set status = 'published'
  where id = topic and revision = seen_revision and status in ('published', 'flagged');
  if not found then
    perform private.refuse(409, 'This topic has changed since you opened it. Reload to see it.');
  end if;
  update public.flags set resolved_at = now() where (user_id, id) in (
    select user_id, id from public.flags where topic_id = topic and resolved_at is null
    order by created_at limit seen_flags);
  update public.topics set status = 'flagged'
  where id = topic and exists (select from public.flags where topic_id = topic and resolved_at is null);
end $$;

create function public.dismiss_flags(topic uuid, seen_revision bigint, seen_flags int) returns void
language sql security definer set search_path = '' as $$
  select private.close_flags(topic, seen_revision, seen_flags);
$$;

create function public.unpublish_topic(topic uuid, seen_revision bigint, seen_flags int) returns void
language sql security definer set search_path = '' as $$
  select private.close_flags(topic, seen_revision, seen_flags);
  update public.topics set status = 'unpublished' where id = topic;
$$;

-- The tables' constraints hold the length checks.
create function public.correct_topic(topic uuid, seen_revision bigint, seen_flags int, correction jsonb) returns void
language sql security definer set search_path = '' as $$
  select private.close_flags(topic, seen_revision, seen_flags);
  select private.refuse(413, 'Keep a topic under 30,000 characters.')
  where char_length(correction::text) > 30000;

  update public.topics set corrected_at = now(), title = given.title, read_text = "readText",
    understand_text = "understandText", remember_facts = "rememberFacts"
  from jsonb_to_record(correction)
    as given (title text, "readText" text, "understandText" text, "rememberFacts" text[])
  where id = topic;

  update public.topic_exams set why_angle = "whyAngle", sample_question = stem,
    sample_options = options, sample_correct_index = "correctIndex", sample_explanation = explanation
  from jsonb_to_recordset(correction -> 'angles')
      as angle ("examId" public.exam_id, "whyAngle" text, "sampleQuestion" jsonb),
    jsonb_to_record("sampleQuestion")
      as sample (stem text, options text[], "correctIndex" smallint, explanation text)
  where topic_id = topic and exam_id = "examId";

  update public.questions set withdrawn_at = now() where topic_id = topic and withdrawn_at is null;
$$;

grant execute on function public.file_flag to service_role;
grant execute on function public.flagged_topics, public.dismiss_flags, public.unpublish_topic,
  public.correct_topic to authenticated;
