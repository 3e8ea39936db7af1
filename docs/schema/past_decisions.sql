-- Written by `npm run schema`. Change it with a migration.

CREATE TABLE past_decisions (
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  rep_id uuid NOT NULL,
  table_name text NOT NULL,
  request jsonb NOT NULL,
  CONSTRAINT past_decisions_pkey PRIMARY KEY (id),
  CONSTRAINT past_decisions_rep_id_fkey FOREIGN KEY (rep_id) REFERENCES users(id)
);

CREATE INDEX past_decisions_rep_id_idx ON past_decisions USING btree (rep_id);

GRANT DELETE, INSERT, SELECT, UPDATE ON past_decisions TO crm_admin;
GRANT SELECT ON past_decisions TO crm_manager;
GRANT SELECT ON past_decisions TO crm_rep;
GRANT DELETE, INSERT, SELECT, UPDATE ON past_decisions TO crm_system;

ALTER TABLE past_decisions ENABLE ROW LEVEL SECURITY;
ALTER TABLE past_decisions FORCE ROW LEVEL SECURITY;

CREATE POLICY admin ON past_decisions FOR ALL TO crm_admin
  USING ((( SELECT my_id() AS my_id) IS NOT NULL));
CREATE POLICY field ON past_decisions FOR SELECT TO crm_manager, crm_rep
  USING ((rep_id = ANY (( SELECT my_reps() AS my_reps)::uuid[])));
CREATE POLICY system ON past_decisions FOR ALL TO crm_system
  USING ((( SELECT NULLIF((CURRENT_USER = 'crm_system'::name), false) AS "nullif") IS NOT NULL));
