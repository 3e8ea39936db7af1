-- Written by `npm run schema`. Change it with a migration.

CREATE TABLE territories (
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  name text NOT NULL,
  headquarters text NOT NULL,
  tx xid8 NOT NULL DEFAULT pg_current_xact_id(),
  updated_at timestamp with time zone NOT NULL DEFAULT app_now(),
  CONSTRAINT territories_pkey PRIMARY KEY (id)
);

CREATE UNIQUE INDEX territories_name ON territories USING btree (lower(name));

CREATE TRIGGER stamp BEFORE UPDATE ON territories FOR EACH ROW EXECUTE FUNCTION stamp();

GRANT DELETE, INSERT, SELECT, UPDATE ON territories TO crm_admin;
GRANT SELECT ON territories TO crm_manager;
GRANT SELECT ON territories TO crm_rep;
GRANT DELETE, INSERT, SELECT, UPDATE ON territories TO crm_system;

ALTER TABLE territories ENABLE ROW LEVEL SECURITY;
ALTER TABLE territories FORCE ROW LEVEL SECURITY;

CREATE POLICY admin ON territories FOR ALL TO crm_admin
  USING ((( SELECT my_id() AS my_id) IS NOT NULL));
CREATE POLICY field ON territories FOR SELECT TO crm_manager, crm_rep
  USING ((id = ANY (( SELECT my_past_territories() AS my_past_territories)::uuid[])));
CREATE POLICY system ON territories FOR ALL TO crm_system
  USING ((( SELECT NULLIF((CURRENT_USER = 'crm_system'::name), false) AS "nullif") IS NOT NULL));
