-- Calls an Edge Function as the scheduler. Does nothing until both secrets are in Vault.
create function private.run_job(function_name text) returns void
language plpgsql set search_path = '' as $$
begin
  perform net.http_post(
    url := project.decrypted_secret || '/functions/v1/' || function_name,
    headers := jsonb_build_object('Content-Type', 'application/json',
      'x-scheduler-secret', scheduler.decrypted_secret),
    timeout_milliseconds := 150000)
  from vault.decrypted_secrets as project, vault.decrypted_secrets as scheduler
  where project.name = 'project_url' and scheduler.name = 'scheduler_secret';
end $$;

do $$
begin
  if not exists (select from pg_available_extensions where name = 'pg_net') then
    raise notice 'pg_net is absent, so no job is scheduled.';
    return;
  end if;
  create extension if not exists pg_net with schema extensions;
  create extension if not exists pg_cron with schema pg_catalog;

  -- Times are UTC. The sets are tried four times, from 05:30 IST, ahead of the 08:00 notice.
  perform cron.schedule('daily-pipeline', '* * * * *', $job$select private.run_job('daily-pipeline')$job$);
  perform cron.schedule('weekly-sets', '0,30 0-1 * * 0', $job$select private.run_job('weekly-sets')$job$);
  perform cron.schedule('erase-accounts', '15 * * * *', 'select private.erase_accounts()');
  perform cron.schedule('trim-job-log', '45 1 * * *',
    $job$delete from cron.job_run_details where end_time < now() - interval '14 days'$job$);
end $$;
