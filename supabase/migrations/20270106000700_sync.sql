-- The `sync` function reads with sync_state, applies the study rules, and writes with sync_commit.

-- Settings and answers overwrite a row, so their ids are kept here to apply each only once.
create table private.applied_entries (
  user_id uuid not null references public.users on delete cascade,
  id uuid not null,
  primary key (user_id, id)
);
alter table private.applied_entries enable row level security;

create function private.event_json(event public.review_events) returns json
language sql stable return json_strip_nulls(json_build_object(
  'id', event.id, 'kind', event.kind, 'topicId', event.topic_id,
  'at', private.to_ms(event.happened_at), 'on', event.happened_on,
  'rating', event.rating, 'importance', event.importance, 'voids', event.voids));

create function private.settings_json(account uuid) returns jsonb
language sql stable set search_path = '' as $$
  select jsonb_build_object('examId', exam_id, 'examDate', exam_date, 'timezone', timezone,
    'windows', array(
      select jsonb_build_object('id', id, 'label', label, 'startTime', start_time, 'days', days,
        'minutes', minutes, 'enabled', enabled)
      from public.study_windows where user_id = account order by position))
  from public.users where id = account
$$;

create function private.profile_json(account uuid) returns jsonb
language plpgsql stable set search_path = '' as $$
declare
  profile jsonb;
begin
  select jsonb_build_object(
    'role', role,
    'settings', private.settings_json(account),
    'entitlement', jsonb_build_object('status', status, 'plan', plan,
      'expiresAt', private.to_ms(expires_at), 'trialEndsAt', private.to_ms(trial_ends_at)),
    'firstWeeklySetOn', private.first_weekly_set_on(account),
    'erasesAt', private.to_ms(private.erasure_time(deletion_requested_at)))
  into profile
  from public.users join public.entitlements on user_id = id where id = account;
  return profile || jsonb_build_object('tag', md5(profile::text));
end $$;

create function public.sync_state(account uuid, entry_ids uuid[], topic_ids uuid[], set_ids uuid[])
returns json language plpgsql security definer set search_path = '' as $$
begin
  perform private.admit(account, 'sync', 600);
  -- One statement, so that every part belongs to the clock that it returns.
  return (
    select json_build_object(
      'clock', sync_clock, 'settings', private.settings_json(account),
      'settingsStamps', settings_stamps, 'reviewCapOn', review_cap_on,
      'appliedIds', array(
        select id from public.review_events where user_id = account and id = any (entry_ids)
        union all
        select id from private.applied_entries where user_id = account and id = any (entry_ids)),
      'topicIds', array(
        select id from public.topics where id = any (topic_ids) and status <> 'draft'),
      'events', array(
        select private.event_json(event) from public.review_events as event
        where user_id = account and topic_id = any (topic_ids)),
      'sets', array(
        select json_build_object('id', sets.id, 'answerKey', private.answer_key(question_ids),
          'answeredAt', private.to_ms(answered_at), 'isSubmitted', submitted_at is not null)
        from private.sets_open_to(account) as sets
        left join public.test_attempts as attempt on test_set_id = sets.id and attempt.user_id = account
        where sets.id = any (set_ids)))
    from public.users where id = account);
end $$;

-- For the rare sync that must date the whole queue again.
create function public.all_review_events(account uuid) returns json
language sql stable security definer set search_path = '' as $$
  select to_json(array(
    select private.event_json(event) from public.review_events as event where user_id = account))
$$;

create function private.store_reviews(account uuid, events jsonb, items jsonb) returns void
language plpgsql set search_path = '' as $$
begin
  with stored as (
    insert into public.review_events
      (user_id, id, topic_id, kind, happened_at, happened_on, rating, importance, voids)
    select account, id, "topicId", kind, private.from_ms(at), "on", rating, importance, voids
    from jsonb_to_recordset(events) as event (id uuid, "topicId" uuid, at bigint, "on" date,
      kind public.review_event_kind, rating public.rating, importance smallint, voids uuid)
    returning topic_id, kind, happened_at
  )
  insert into public.read_records as record (user_id, topic_id, read_at)
  select account, topic_id, min(happened_at) from stored
  where kind in ('read', 'rate') group by topic_id
  on conflict (user_id, topic_id) do update set read_at = excluded.read_at
    where excluded.read_at < record.read_at;

  -- An item with no due date is one whose only rating was undone.
  with given as (
    select * from jsonb_to_recordset(items) as item ("topicId" uuid, ease numeric, "dueOn" date,
      "intervalDays" int, lapses int, "lastRating" public.rating, "isResting" boolean)
  ), undone as (
    delete from public.review_items
    where user_id = account and topic_id = any (array(select "topicId" from given where "dueOn" is null))
  )
  insert into public.review_items
    (user_id, topic_id, ease, interval_days, due_on, lapses, last_rating, is_resting)
  select account, "topicId", ease, "intervalDays", "dueOn", lapses, "lastRating", "isResting"
  from given where "dueOn" is not null
  on conflict (user_id, topic_id) do update set
    ease = excluded.ease, interval_days = excluded.interval_days, due_on = excluded.due_on,
    lapses = excluded.lapses, last_rating = excluded.last_rating, is_resting = excluded.is_resting;
end $$;

-- Strict, so that it does nothing when the batch holds no setting.
create function private.store_settings(account uuid, settings jsonb) returns void
language sql strict set search_path = '' as $$
  update public.users set exam_id = (settings ->> 'examId')::public.exam_id,
    exam_date = (settings ->> 'examDate')::date, timezone = settings ->> 'timezone'
  where id = account;
  delete from public.study_windows where user_id = account;
  insert into public.study_windows (user_id, id, label, start_time, days, minutes, enabled, position)
  select account, * from rows from (
    jsonb_to_recordset(settings -> 'windows') as
      (id uuid, label text, "startTime" text, days smallint[], minutes smallint, enabled boolean)
  ) with ordinality;
$$;

create function private.store_attempts(account uuid, attempts jsonb) returns void
language plpgsql set search_path = '' as $$
begin
  insert into public.test_attempts
    (user_id, test_set_id, answers, score, started_at, answered_at, submitted_at)
  select account, "testSetId", answers, score, private.from_ms("startedAt"), private.from_ms(at),
    case when "isSubmitted" then private.from_ms(at) end
  from jsonb_to_recordset(attempts) as attempt ("testSetId" uuid, answers smallint[], score int,
    "startedAt" bigint, at bigint, "isSubmitted" boolean)
  on conflict (user_id, test_set_id) do update set
    answers = excluded.answers, score = excluded.score, started_at = excluded.started_at,
    answered_at = excluded.answered_at, submitted_at = excluded.submitted_at,
    change_number = excluded.change_number;
end $$;

-- One page of what changed after `since`, leaving out the events that the device has just sent.
create function private.changes_since(account uuid, since bigint, held_ids uuid[]) returns json
language plpgsql stable set search_path = '' as $$
begin
  return (
    with page as (
      (select change_number, null::json as attempt,
        case when id <> all (held_ids) then private.event_json(event) end as event
      from public.review_events as event where user_id = account and change_number > since
      order by change_number limit 1000)
      union all
      select change_number, json_build_object('testSetId', test_set_id, 'answers', answers,
        'startedAt', private.to_ms(started_at), 'isSubmitted', submitted_at is not null), null
      from public.test_attempts where user_id = account and change_number > since
      order by change_number limit 1000
    )
    select json_build_object(
      'events', coalesce(json_agg(event) filter (where event is not null), '[]'),
      'attempts', coalesce(json_agg(attempt) filter (where attempt is not null), '[]'),
      'cursor', coalesce(max(change_number), since),
      'hasMore', count(*) = 1000,
      'profile', private.profile_json(account))
    from page);
end $$;

-- Writes everything or nothing. Null means that another device synced since sync_state.
create function public.sync_commit(account uuid, seen_clock bigint, since bigint, held_ids uuid[],
  writes jsonb default null)
returns json language plpgsql security definer set search_path = '' as $$
begin
  if writes is not null then
    update public.users set sync_clock = (writes ->> 'clock')::bigint,
      settings_stamps = writes -> 'settingsStamps', review_cap_on = (writes ->> 'reviewCapOn')::date
    where id = account and sync_clock = seen_clock;
    if not found then
      return null;
    end if;
    perform private.store_reviews(account, writes -> 'events', writes -> 'items');
    perform private.store_settings(account, writes -> 'settings');
    perform private.store_attempts(account, writes -> 'attempts');
    insert into private.applied_entries
    select account, id::uuid from jsonb_array_elements_text(writes -> 'appliedIds') as id;
  end if;
  perform private.settle_entitlement(account);
  return private.changes_since(account, since, held_ids);
end $$;

grant execute on function public.sync_state, public.all_review_events, public.sync_commit
  to service_role;
