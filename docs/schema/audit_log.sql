-- Written by `npm run schema`. Change it with a migration.

CREATE TABLE audit_log (
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  at timestamp with time zone NOT NULL DEFAULT app_now(),
  user_id uuid DEFAULT my_id(),
  action text NOT NULL,
  details jsonb NOT NULL DEFAULT '{}'::jsonb,
  CONSTRAINT audit_log_pkey PRIMARY KEY (id),
  CONSTRAINT audit_log_user_id_fkey FOREIGN KEY (user_id) REFERENCES users(id)
);

CREATE INDEX audit_log_at_idx ON audit_log USING btree (at);

GRANT INSERT, SELECT ON audit_log TO crm_admin;
GRANT INSERT ON audit_log TO crm_manager;
GRANT DELETE, INSERT, SELECT, UPDATE ON audit_log TO crm_system;

ALTER TABLE audit_log ENABLE ROW LEVEL SECURITY;
ALTER TABLE audit_log FORCE ROW LEVEL SECURITY;

CREATE POLICY admin ON audit_log FOR ALL TO crm_admin
  USING ((( SELECT my_id() AS my_id) IS NOT NULL));
CREATE POLICY manager_adds ON audit_log FOR INSERT TO crm_manager
  WITH CHECK ((user_id = ( SELECT my_id() AS my_id)));
CREATE POLICY system ON audit_log FOR ALL TO crm_system
  USING ((( SELECT NULLIF((CURRENT_USER = 'crm_system'::name), false) AS "nullif") IS NOT NULL));
