-- Only local emulators run this file, so a hosted project never believes the test store.
insert into private.billing_stores (name) values ('test-store') on conflict do nothing;
