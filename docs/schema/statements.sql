-- Written by `npm run schema`. Change it with a migration.

CREATE TABLE statements (
  id uuid NOT NULL,
  rep_id uuid NOT NULL,
  month year_month NOT NULL,
  state text NOT NULL,
  total numeric(14,2) NOT NULL,
  comment text,
  decided_at timestamp with time zone,
  decided_by uuid,
  tx xid8 NOT NULL DEFAULT pg_current_xact_id(),
  updated_at timestamp with time zone NOT NULL DEFAULT app_now(),
  rev integer NOT NULL DEFAULT 1,
  digests text[] NOT NULL DEFAULT '{}'::text[],
  edit_key text,
  before_restore jsonb,
  CONSTRAINT statements_pkey PRIMARY KEY (id),
  CONSTRAINT statements_check CHECK (decided_by <> rep_id),
  CONSTRAINT statements_decided_by_fkey FOREIGN KEY (decided_by) REFERENCES users(id),
  CONSTRAINT statements_rep_id_fkey FOREIGN KEY (rep_id) REFERENCES users(id),
  CONSTRAINT statements_rep_id_month_key UNIQUE (rep_id, month),
  CONSTRAINT statements_state_check CHECK (state = ANY (ARRAY['submitted'::text, 'approved'::text, 'rejected'::text]))
);

CREATE INDEX statements_rep_id_idx ON statements USING btree (rep_id) WHERE state = 'submitted'::text;

CREATE TRIGGER keep_decision AFTER UPDATE ON statements FOR EACH ROW WHEN (old.decided_at IS NOT NULL AND (old.state IS DISTINCT FROM new.state OR old.decided_at IS DISTINCT FROM new.decided_at)) EXECUTE FUNCTION keep_decision();
CREATE TRIGGER stamp BEFORE UPDATE ON statements FOR EACH ROW EXECUTE FUNCTION stamp();

GRANT DELETE, INSERT, SELECT, UPDATE ON statements TO crm_admin;
GRANT SELECT, UPDATE (comment, decided_at, decided_by, state) ON statements TO crm_manager;
GRANT INSERT, SELECT, UPDATE ON statements TO crm_rep;
GRANT DELETE, INSERT, SELECT, UPDATE ON statements TO crm_system;

ALTER TABLE statements ENABLE ROW LEVEL SECURITY;
ALTER TABLE statements FORCE ROW LEVEL SECURITY;

CREATE POLICY admin ON statements FOR ALL TO crm_admin
  USING ((( SELECT my_id() AS my_id) IS NOT NULL));
CREATE POLICY field ON statements FOR SELECT TO crm_manager, crm_rep
  USING ((rep_id = ANY (( SELECT my_reps() AS my_reps)::uuid[])));
CREATE POLICY manager_decides ON statements FOR UPDATE TO crm_manager
  USING (((rep_id = ANY (( SELECT my_reps() AS my_reps)::uuid[])) AND (state = 'submitted'::text)))
  WITH CHECK ((decided_by = ( SELECT my_id() AS my_id)));
CREATE POLICY rep_adds ON statements FOR INSERT TO crm_rep
  WITH CHECK (((rep_id = ( SELECT my_id() AS my_id)) AND (state = ANY (ARRAY['draft'::text, 'submitted'::text]))));
CREATE POLICY rep_edits ON statements FOR UPDATE TO crm_rep
  USING (((rep_id = ( SELECT my_id() AS my_id)) AND (state <> 'approved'::text)))
  WITH CHECK (((rep_id = ( SELECT my_id() AS my_id)) AND (state = ANY (ARRAY['draft'::text, 'submitted'::text]))));
CREATE POLICY system ON statements FOR ALL TO crm_system
  USING ((( SELECT NULLIF((CURRENT_USER = 'crm_system'::name), false) AS "nullif") IS NOT NULL));
