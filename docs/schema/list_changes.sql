-- Written by `npm run schema`. Change it with a migration.

CREATE TABLE list_changes (
  rep_id uuid NOT NULL,
  date date NOT NULL,
  outlet_id uuid NOT NULL,
  outlet_name text NOT NULL,
  kind text NOT NULL,
  old_class text,
  new_class text,
  old_visits integer,
  new_visits integer,
  reason text,
  CONSTRAINT list_changes_kind_check CHECK (kind = ANY (ARRAY['visits'::text, 'retirement'::text])),
  CONSTRAINT list_changes_rep_id_fkey FOREIGN KEY (rep_id) REFERENCES users(id)
);

CREATE INDEX list_changes_date_idx ON list_changes USING btree (date);
CREATE INDEX list_changes_outlet_id_idx ON list_changes USING btree (outlet_id);

GRANT SELECT ON list_changes TO crm_admin;
GRANT SELECT ON list_changes TO crm_manager;
GRANT SELECT ON list_changes TO crm_rep;
GRANT DELETE, INSERT, SELECT, UPDATE ON list_changes TO crm_system;

ALTER TABLE list_changes ENABLE ROW LEVEL SECURITY;
ALTER TABLE list_changes FORCE ROW LEVEL SECURITY;

CREATE POLICY admin ON list_changes FOR ALL TO crm_admin
  USING ((( SELECT my_id() AS my_id) IS NOT NULL));
CREATE POLICY field ON list_changes FOR SELECT TO crm_manager, crm_rep
  USING ((rep_id = ANY (( SELECT my_reps() AS my_reps)::uuid[])));
CREATE POLICY system ON list_changes FOR ALL TO crm_system
  USING ((( SELECT NULLIF((CURRENT_USER = 'crm_system'::name), false) AS "nullif") IS NOT NULL));
