-- Written by `npm run schema`. Change it with a migration.

CREATE TABLE users (
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  email text NOT NULL,
  name text NOT NULL,
  role text NOT NULL,
  manager_id uuid,
  territory_ids uuid[] NOT NULL DEFAULT '{}'::uuid[],
  active boolean NOT NULL DEFAULT true,
  scope_version integer NOT NULL DEFAULT 1,
  joined_on date NOT NULL DEFAULT app_today(),
  access_changed_at timestamp with time zone,
  employee_code text,
  mobile text,
  left_on date,
  hired_on date,
  CONSTRAINT users_pkey PRIMARY KEY (id),
  CONSTRAINT only_reps_hold_territories CHECK (role = 'rep'::text OR territory_ids = '{}'::uuid[]),
  CONSTRAINT users_check CHECK (manager_id <> id),
  CONSTRAINT users_email_check CHECK (email = lower(email)),
  CONSTRAINT users_email_key UNIQUE (email),
  CONSTRAINT users_employee_code_check CHECK (employee_code <> ''::text),
  CONSTRAINT users_manager_id_fkey FOREIGN KEY (manager_id) REFERENCES users(id),
  CONSTRAINT users_role_check CHECK (role = ANY (ARRAY['rep'::text, 'manager'::text, 'admin'::text]))
);

CREATE UNIQUE INDEX users_employee_code ON users USING btree (lower(employee_code));
CREATE INDEX users_manager_id_idx ON users USING btree (manager_id);

CREATE TRIGGER date_access_change BEFORE UPDATE OF role, active ON users FOR EACH ROW WHEN (old.role <> new.role OR old.active <> new.active) EXECUTE FUNCTION date_access_change();
CREATE TRIGGER date_leaving BEFORE INSERT OR UPDATE OF active, left_on ON users FOR EACH ROW EXECUTE FUNCTION date_leaving();
CREATE TRIGGER record_holdings AFTER INSERT OR UPDATE OF territory_ids, active, joined_on, left_on ON users FOR EACH ROW EXECUTE FUNCTION record_holdings();
CREATE TRIGGER record_postings AFTER INSERT OR UPDATE OF role, manager_id, active, left_on ON users FOR EACH ROW EXECUTE FUNCTION record_postings();
CREATE TRIGGER transfer_targets AFTER INSERT OR UPDATE OF territory_ids, active, joined_on, left_on ON users FOR EACH ROW EXECUTE FUNCTION transfer_targets();

GRANT DELETE, INSERT, SELECT, UPDATE ON users TO crm_admin;
GRANT SELECT ON users TO crm_manager;
GRANT SELECT ON users TO crm_rep;
GRANT DELETE, INSERT, SELECT, UPDATE ON users TO crm_system;

ALTER TABLE users ENABLE ROW LEVEL SECURITY;
ALTER TABLE users FORCE ROW LEVEL SECURITY;

CREATE POLICY admin ON users FOR ALL TO crm_admin
  USING ((( SELECT my_id() AS my_id) IS NOT NULL));
CREATE POLICY field ON users FOR SELECT TO crm_manager, crm_rep
  USING (((id = ( SELECT my_id() AS my_id)) OR (id = ANY (( SELECT my_reps() AS my_reps)::uuid[]))));
CREATE POLICY system ON users FOR ALL TO crm_system
  USING ((( SELECT NULLIF((CURRENT_USER = 'crm_system'::name), false) AS "nullif") IS NOT NULL));
