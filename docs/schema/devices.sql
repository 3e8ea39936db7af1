-- Written by `npm run schema`. Change it with a migration.

CREATE TABLE devices (
  rep_id uuid NOT NULL,
  id text NOT NULL,
  first_seen_at timestamp with time zone NOT NULL DEFAULT app_now(),
  caught_up_at timestamp with time zone,
  last_sync_at timestamp with time zone,
  behind_at timestamp with time zone,
  refused jsonb NOT NULL DEFAULT '{}'::jsonb,
  CONSTRAINT devices_pkey PRIMARY KEY (rep_id, id),
  CONSTRAINT devices_rep_id_fkey FOREIGN KEY (rep_id) REFERENCES users(id)
);

GRANT DELETE, INSERT, SELECT, UPDATE ON devices TO crm_admin;
GRANT SELECT ON devices TO crm_manager;
GRANT INSERT, SELECT, UPDATE ON devices TO crm_rep;
GRANT DELETE, INSERT, SELECT, UPDATE ON devices TO crm_system;

ALTER TABLE devices ENABLE ROW LEVEL SECURITY;
ALTER TABLE devices FORCE ROW LEVEL SECURITY;

CREATE POLICY admin ON devices FOR ALL TO crm_admin
  USING ((( SELECT my_id() AS my_id) IS NOT NULL));
CREATE POLICY field ON devices FOR SELECT TO crm_manager, crm_rep
  USING ((rep_id = ANY (( SELECT my_reps() AS my_reps)::uuid[])));
CREATE POLICY rep_adds ON devices FOR INSERT TO crm_rep
  WITH CHECK (((rep_id = ( SELECT my_id() AS my_id)) AND true));
CREATE POLICY rep_edits ON devices FOR UPDATE TO crm_rep
  USING (((rep_id = ( SELECT my_id() AS my_id)) AND true))
  WITH CHECK (((rep_id = ( SELECT my_id() AS my_id)) AND true));
CREATE POLICY system ON devices FOR ALL TO crm_system
  USING ((( SELECT NULLIF((CURRENT_USER = 'crm_system'::name), false) AS "nullif") IS NOT NULL));
