-- Written by `npm run schema`. Change it with a migration.

CREATE TABLE holidays (
  date date NOT NULL,
  name text NOT NULL,
  deleted boolean NOT NULL DEFAULT false,
  tx xid8 NOT NULL DEFAULT pg_current_xact_id(),
  updated_at timestamp with time zone NOT NULL DEFAULT app_now(),
  CONSTRAINT holidays_pkey PRIMARY KEY (date)
);

CREATE TRIGGER stamp BEFORE UPDATE ON holidays FOR EACH ROW EXECUTE FUNCTION stamp();

GRANT DELETE, INSERT, SELECT, UPDATE ON holidays TO crm_admin;
GRANT SELECT ON holidays TO crm_manager;
GRANT SELECT ON holidays TO crm_rep;
GRANT DELETE, INSERT, SELECT, UPDATE ON holidays TO crm_system;

ALTER TABLE holidays ENABLE ROW LEVEL SECURITY;
ALTER TABLE holidays FORCE ROW LEVEL SECURITY;

CREATE POLICY admin ON holidays FOR ALL TO crm_admin
  USING ((( SELECT my_id() AS my_id) IS NOT NULL));
CREATE POLICY field ON holidays FOR SELECT TO crm_manager, crm_rep
  USING ((( SELECT my_id() AS my_id) IS NOT NULL));
CREATE POLICY system ON holidays FOR ALL TO crm_system
  USING ((( SELECT NULLIF((CURRENT_USER = 'crm_system'::name), false) AS "nullif") IS NOT NULL));
