-- Helpers live outside the schema that the API exposes.
create schema private;

-- Nothing is reachable until it is granted by name.
alter default privileges revoke execute on functions from public;
alter default privileges in schema public revoke all on functions from anon, authenticated, service_role;
alter default privileges in schema public revoke all on tables from anon, authenticated;
alter default privileges in schema public revoke all on sequences from anon, authenticated;
alter default privileges in schema public grant select, insert, update, delete on tables to service_role;
alter default privileges in schema public grant usage on sequences to service_role;

create type public.exam_id as enum ('RBI_B', 'SEBI_A', 'NABARD_AB', 'UPSC_CSE', 'CLAT_PG');

create function private.ist_day(instant timestamptz) returns date
language sql immutable set search_path = '' as $$
  select ((instant at time zone 'UTC') + interval '5 hours 30 minutes')::date
$$;

-- The API turns the state PTnnn into the HTTP status nnn.
create function private.refuse(status int, reason text) returns void
language plpgsql set search_path = '' as $$
begin
  raise exception using message = reason, errcode = 'PT' || status;
end $$;
