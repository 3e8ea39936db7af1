-- Written by `npm run schema`. Change it with a migration.

CREATE TABLE tour_plans (
  id uuid NOT NULL,
  rep_id uuid NOT NULL,
  month year_month NOT NULL,
  state text NOT NULL,
  days jsonb NOT NULL,
  edited_at timestamp with time zone NOT NULL,
  deleted boolean NOT NULL DEFAULT false,
  comment text,
  decided_at timestamp with time zone,
  decided_by uuid,
  tx xid8 NOT NULL DEFAULT pg_current_xact_id(),
  updated_at timestamp with time zone NOT NULL DEFAULT app_now(),
  rev integer NOT NULL DEFAULT 1,
  digests text[] NOT NULL DEFAULT '{}'::text[],
  edit_key text,
  CONSTRAINT tour_plans_pkey PRIMARY KEY (id),
  CONSTRAINT tour_plans_check CHECK (decided_by <> rep_id),
  CONSTRAINT tour_plans_decided_by_fkey FOREIGN KEY (decided_by) REFERENCES users(id),
  CONSTRAINT tour_plans_rep_id_fkey FOREIGN KEY (rep_id) REFERENCES users(id),
  CONSTRAINT tour_plans_state_check CHECK (state = ANY (ARRAY['draft'::text, 'submitted'::text, 'approved'::text, 'rejected'::text]))
);

CREATE INDEX tour_plans_month_idx ON tour_plans USING btree (month);
CREATE INDEX tour_plans_rep_id_idx ON tour_plans USING btree (rep_id) WHERE state = 'submitted'::text;
CREATE INDEX tour_plans_rep_id_month_idx ON tour_plans USING btree (rep_id, month);

CREATE TRIGGER keep_decision AFTER UPDATE ON tour_plans FOR EACH ROW WHEN (old.decided_at IS NOT NULL AND (old.state IS DISTINCT FROM new.state OR old.decided_at IS DISTINCT FROM new.decided_at)) EXECUTE FUNCTION keep_decision();
CREATE TRIGGER revive_areas AFTER INSERT OR UPDATE OF days ON tour_plans FOR EACH ROW EXECUTE FUNCTION revive_used_areas();
CREATE TRIGGER stamp BEFORE UPDATE ON tour_plans FOR EACH ROW EXECUTE FUNCTION stamp();

GRANT DELETE, INSERT, SELECT, UPDATE ON tour_plans TO crm_admin;
GRANT SELECT, UPDATE (comment, decided_at, decided_by, state) ON tour_plans TO crm_manager;
GRANT INSERT, SELECT, UPDATE ON tour_plans TO crm_rep;
GRANT DELETE, INSERT, SELECT, UPDATE ON tour_plans TO crm_system;

ALTER TABLE tour_plans ENABLE ROW LEVEL SECURITY;
ALTER TABLE tour_plans FORCE ROW LEVEL SECURITY;

CREATE POLICY admin ON tour_plans FOR ALL TO crm_admin
  USING ((( SELECT my_id() AS my_id) IS NOT NULL));
CREATE POLICY field ON tour_plans FOR SELECT TO crm_manager, crm_rep
  USING ((rep_id = ANY (( SELECT my_reps() AS my_reps)::uuid[])));
CREATE POLICY manager_decides ON tour_plans FOR UPDATE TO crm_manager
  USING (((rep_id = ANY (( SELECT my_reps() AS my_reps)::uuid[])) AND (state = 'submitted'::text)))
  WITH CHECK ((decided_by = ( SELECT my_id() AS my_id)));
CREATE POLICY rep_adds ON tour_plans FOR INSERT TO crm_rep
  WITH CHECK (((rep_id = ( SELECT my_id() AS my_id)) AND ((state = ANY (ARRAY['draft'::text, 'submitted'::text])) OR (deleted AND (state = 'rejected'::text)))));
CREATE POLICY rep_edits ON tour_plans FOR UPDATE TO crm_rep
  USING (((rep_id = ( SELECT my_id() AS my_id)) AND (state <> 'approved'::text)))
  WITH CHECK (((rep_id = ( SELECT my_id() AS my_id)) AND ((state = ANY (ARRAY['draft'::text, 'submitted'::text])) OR (deleted AND (state = 'rejected'::text)))));
CREATE POLICY system ON tour_plans FOR ALL TO crm_system
  USING ((( SELECT NULLIF((CURRENT_USER = 'crm_system'::name), false) AS "nullif") IS NOT NULL));
