-- A heading is what lists and the plan need of a topic; its text is what the reader needs.
-- Each function returns one JSON value, which the API's limit of 1,000 rows does not cut.

create view private.topic_headings as
  select id, revision, jsonb_build_object(
    'id', id, 'revision', revision, 'title', title, 'eventDate', event_date, 'isSample', is_sample,
    'placements', array(
      select jsonb_build_object('examId', exam_id, 'publishedOn', published_on,
        'subject', subject, 'importance', importance)
      from public.topic_exams where topic_id = topic.id order by published_on, exam_id)
  ) as heading
  from private.readable_topics as topic;

-- What changed after the revision `since` among the user's topics and the exam's last 14 editions.
-- A device that lacks those editions, being new or having changed exam, asks for all of them.
create function public.topic_changes(exam public.exam_id, needs_editions boolean, since bigint default null)
returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  account uuid := private.admit(auth.uid(), 'changes', 300);
begin
  return (
    with recent as (
      select topic_id from public.topic_exams
      where exam_id = exam and published_on > (
        select placement.published_on - 14
        from public.topic_exams as placement join private.readable_topics on id = topic_id
        where exam_id = exam order by placement.published_on desc limit 1)
    ), wanted as (
      select id from recent join public.topics on id = topic_id
      where needs_editions or revision > since
      union
      select id from public.topics join public.read_records on topic_id = id
      where user_id = account and revision > since
    )
    select jsonb_build_object(
      'revision', (select coalesce(max(revision), 0) from public.topics),
      'headings', array(select heading from wanted join private.topic_headings using (id)),
      'removedIds', array(
        select id from public.topics where revision > since and status = 'unpublished')));
end $$;

create function public.topic_headings(ids uuid[]) returns jsonb
language plpgsql security definer set search_path = '' as $$
begin
  perform private.admit(auth.uid(), 'headings', 300);
  if cardinality(ids) > 500 then
    perform private.refuse(413, 'Ask for at most 500 headings at a time.');
  end if;
  return to_jsonb(array(select heading from private.topic_headings where id = any (ids)));
end $$;

-- The only way by which Remember and Why it matters reach a reader.
create function public.topic_texts(ids uuid[], exam public.exam_id) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  account uuid := private.admit(auth.uid(), 'texts', 300);
  has_full_access boolean := private.status_of(account) in ('trial', 'pro');
begin
  if cardinality(ids) > 100 then
    perform private.refuse(413, 'Ask for at most 100 texts at a time.');
  end if;
  return to_jsonb(array(
    select jsonb_strip_nulls(jsonb_build_object(
      'id', id, 'revision', revision, 'readText', read_text, 'understandText', understand_text,
      'correctedOn', private.ist_day(corrected_at),
      'sources', array(
        select jsonb_build_object('url', url, 'name', coalesce(nullif(issuer, ''), domain))
        from unnest(source_event_ids) with ordinality as listed (id, place)
        join public.source_events using (id) order by place),
      'pro', (
        select jsonb_build_object('rememberFacts', remember_facts, 'examId', exam_id,
          'whyAngle', why_angle,
          'sampleQuestion', jsonb_build_object('stem', sample_question, 'options', sample_options,
            'correctIndex', sample_correct_index, 'explanation', sample_explanation))
        from public.topic_exams where topic_id = topic.id and has_full_access
        order by exam_id <> exam, published_on, exam_id limit 1)))
    from private.readable_topics as topic where id = any (ids)));
end $$;

grant execute on function public.topic_changes, public.topic_headings, public.topic_texts
  to authenticated;
