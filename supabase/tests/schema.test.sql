begin;
select plan(17);

select is_empty($$
  select relname from pg_class
  where relnamespace in ('public'::regnamespace, 'private'::regnamespace) and relkind = 'r' and not relrowsecurity
$$, 'every table has row-level security');
select is_empty($$
  select proname from pg_proc
  where pronamespace in ('public'::regnamespace, 'private'::regnamespace) and prosecdef and proname !~ '^_'
    and not coalesce(proconfig, '{}') @> '{"search_path=\"\""}'
$$, 'every function that runs as its owner has a fixed search path');

insert into auth.users (id, email) values ('00000000-0000-4000-8000-000000000001', 'one@example.com');
select is_empty('select from users', 'asking for a code starts no trial');
select private.admit('00000000-0000-4000-8000-000000000001', 'sync', 9);
select is((select trial_ends_at - created_at from users), interval '30 days', 'the first call starts a 30-day trial');

create function pg_temp.status_when(trial_left interval, pro_left interval) returns text language sql as $$
  update users set trial_ends_at = now() + trial_left;
  update entitlements set expires_at = now() + pro_left, plan = case when pro_left is not null then 'monthly'::plan_id end;
  select private.status_of(id) from users;
$$;
select is(pg_temp.status_when('1 second', null), 'trial', 'a trial lasts to its last second');
select is(pg_temp.status_when('0', null), 'free', 'then the account is free');
select is(pg_temp.status_when('0', '1 day'), 'pro', 'unless it has a subscription');
select is(pg_temp.status_when('0', '-1 day'), 'expired', 'a lapsed subscription is expired');
select is(pg_temp.status_when('1 day', '-1 day'), 'trial', 'a lapse does not cut a trial short');

insert into topics (title, event_date, published_on, read_text, understand_text, remember_facts)
values ('Drill', '2027-01-01', '2027-01-01', repeat('word ', 59), 'Context.', '{a,b,c,d}');
select throws_ok($$update topics set status = 'published'$$, '23514', null, 'a Read of 59 words stays a draft');
select lives_ok($$update topics set status = 'published', read_text = repeat('word ', 90)$$, 'one of 90 is published');
select throws_ok($$update topics set remember_facts = '{a,b,c,d,e,f,g}'$$, '23514', null, 'Remember has at most 6 facts');
select throws_ok($$
  insert into review_items (user_id, topic_id, ease, interval_days, due_on, lapses, last_rating)
  select users.id, topics.id, 2.81, 1, '2027-01-02', 0, 'easy' from users, topics
$$, '23514', null, 'ease stops at 2.8');
select throws_ok($$
  insert into study_windows select id, id, 1, 'Metro', '24:00', '{1}', 15 from users
$$, '23514', null, 'a window starts at a real time');
select throws_ok($$
  insert into study_windows
  select gen_random_uuid(), id, place, 'Metro', '08:00', '{1}', 15 from users, generate_series(1, 5) as place
$$, '23514', null, 'a user has at most four windows');

-- 3 January 2027 is a Sunday, and it ends in India at 18:30 UTC.
insert into read_records select users.id, topics.id, '2027-01-03 18:29Z' from users, topics;
select is((select private.first_weekly_set_on(id) from users), '2027-01-10', 'a first read on Sunday gets the next Sunday''s set');
update read_records set read_at = '2027-01-03 18:30Z';
select is((select private.first_weekly_set_on(id) from users), '2027-01-17', 'one on Monday waits for the Sunday after');

select * from finish();
rollback;
