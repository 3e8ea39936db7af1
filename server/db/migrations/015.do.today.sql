-- The server works the company's date out and sets app.today itself, as the phones do.
create or replace function act_as_system(at timestamptz) returns void language plpgsql as $$
begin
  perform set_config('role', 'crm_system', true), set_config('app.now', at::text, true);
end $$;
