-- Written by `npm run schema`. Change it with a migration.

CREATE TABLE unlocks (
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  rep_id uuid NOT NULL,
  date date NOT NULL,
  reason text NOT NULL,
  admin_id uuid NOT NULL DEFAULT my_id(),
  at timestamp with time zone NOT NULL DEFAULT app_now(),
  locked boolean NOT NULL DEFAULT false,
  CONSTRAINT unlocks_pkey PRIMARY KEY (id),
  CONSTRAINT unlocks_admin_id_fkey FOREIGN KEY (admin_id) REFERENCES users(id),
  CONSTRAINT unlocks_rep_id_fkey FOREIGN KEY (rep_id) REFERENCES users(id)
);

CREATE INDEX unlocks_at_idx ON unlocks USING btree (at);
CREATE INDEX unlocks_rep_id_date_idx ON unlocks USING btree (rep_id, date);

GRANT DELETE, INSERT, SELECT, UPDATE ON unlocks TO crm_admin;
GRANT SELECT ON unlocks TO crm_manager;
GRANT SELECT ON unlocks TO crm_rep;
GRANT DELETE, INSERT, SELECT, UPDATE ON unlocks TO crm_system;

ALTER TABLE unlocks ENABLE ROW LEVEL SECURITY;
ALTER TABLE unlocks FORCE ROW LEVEL SECURITY;

CREATE POLICY admin ON unlocks FOR ALL TO crm_admin
  USING ((( SELECT my_id() AS my_id) IS NOT NULL));
CREATE POLICY field ON unlocks FOR SELECT TO crm_manager, crm_rep
  USING ((rep_id = ANY (( SELECT my_reps() AS my_reps)::uuid[])));
CREATE POLICY system ON unlocks FOR ALL TO crm_system
  USING ((( SELECT NULLIF((CURRENT_USER = 'crm_system'::name), false) AS "nullif") IS NOT NULL));
