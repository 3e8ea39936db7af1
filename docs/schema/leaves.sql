-- Written by `npm run schema`. Change it with a migration.

CREATE TABLE leaves (
  id uuid NOT NULL,
  rep_id uuid NOT NULL,
  from_date date NOT NULL,
  to_date date NOT NULL,
  reason text NOT NULL,
  state text NOT NULL,
  deleted boolean NOT NULL DEFAULT false,
  comment text,
  decided_at timestamp with time zone,
  decided_by uuid,
  tx xid8 NOT NULL DEFAULT pg_current_xact_id(),
  updated_at timestamp with time zone NOT NULL DEFAULT app_now(),
  rev integer NOT NULL DEFAULT 1,
  digests text[] NOT NULL DEFAULT '{}'::text[],
  edit_key text,
  approved_to date,
  CONSTRAINT leaves_pkey PRIMARY KEY (id),
  CONSTRAINT leaves_check CHECK (to_date >= from_date),
  CONSTRAINT leaves_check1 CHECK (decided_by <> rep_id),
  CONSTRAINT leaves_decided_by_fkey FOREIGN KEY (decided_by) REFERENCES users(id),
  CONSTRAINT leaves_rep_id_fkey FOREIGN KEY (rep_id) REFERENCES users(id),
  CONSTRAINT leaves_state_check CHECK (state = ANY (ARRAY['submitted'::text, 'approved'::text, 'rejected'::text]))
);

CREATE INDEX leaves_rep_id_idx ON leaves USING btree (rep_id) WHERE state = 'submitted'::text;
CREATE INDEX leaves_rep_id_to_date_idx ON leaves USING btree (rep_id, to_date);

CREATE TRIGGER keep_decision AFTER UPDATE ON leaves FOR EACH ROW WHEN (old.decided_at IS NOT NULL AND (old.state IS DISTINCT FROM new.state OR old.decided_at IS DISTINCT FROM new.decided_at)) EXECUTE FUNCTION keep_decision();
CREATE TRIGGER stamp BEFORE UPDATE ON leaves FOR EACH ROW EXECUTE FUNCTION stamp();

GRANT DELETE, INSERT, SELECT, UPDATE ON leaves TO crm_admin;
GRANT SELECT, UPDATE (approved_to, comment, decided_at, decided_by, state, to_date) ON leaves TO crm_manager;
GRANT INSERT, SELECT, UPDATE ON leaves TO crm_rep;
GRANT DELETE, INSERT, SELECT, UPDATE ON leaves TO crm_system;

ALTER TABLE leaves ENABLE ROW LEVEL SECURITY;
ALTER TABLE leaves FORCE ROW LEVEL SECURITY;

CREATE POLICY admin ON leaves FOR ALL TO crm_admin
  USING ((( SELECT my_id() AS my_id) IS NOT NULL));
CREATE POLICY field ON leaves FOR SELECT TO crm_manager, crm_rep
  USING ((rep_id = ANY (( SELECT my_reps() AS my_reps)::uuid[])));
CREATE POLICY manager_amends ON leaves FOR UPDATE TO crm_manager
  USING (((rep_id = ANY (( SELECT my_reps() AS my_reps)::uuid[])) AND (state = 'approved'::text)))
  WITH CHECK ((decided_by = ( SELECT my_id() AS my_id)));
CREATE POLICY manager_decides ON leaves FOR UPDATE TO crm_manager
  USING (((rep_id = ANY (( SELECT my_reps() AS my_reps)::uuid[])) AND (state = 'submitted'::text)))
  WITH CHECK ((decided_by = ( SELECT my_id() AS my_id)));
CREATE POLICY rep_adds ON leaves FOR INSERT TO crm_rep
  WITH CHECK (((rep_id = ( SELECT my_id() AS my_id)) AND (state = ANY (ARRAY['draft'::text, 'submitted'::text]))));
CREATE POLICY rep_edits ON leaves FOR UPDATE TO crm_rep
  USING (((rep_id = ( SELECT my_id() AS my_id)) AND (state <> 'approved'::text)))
  WITH CHECK (((rep_id = ( SELECT my_id() AS my_id)) AND (state = ANY (ARRAY['draft'::text, 'submitted'::text]))));
CREATE POLICY system ON leaves FOR ALL TO crm_system
  USING ((( SELECT NULLIF((CURRENT_USER = 'crm_system'::name), false) AS "nullif") IS NOT NULL));
