-- Written by `npm run schema`. Change it with a migration.

CREATE TABLE day_revisions (
  id uuid NOT NULL,
  rep_id uuid NOT NULL,
  date date NOT NULL,
  work_type text NOT NULL,
  half boolean NOT NULL DEFAULT false,
  route_area_ids uuid[] NOT NULL DEFAULT '{}'::uuid[],
  reason text,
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
  CONSTRAINT day_revisions_pkey PRIMARY KEY (id),
  CONSTRAINT day_revisions_check CHECK (decided_by <> rep_id),
  CONSTRAINT day_revisions_decided_by_fkey FOREIGN KEY (decided_by) REFERENCES users(id),
  CONSTRAINT day_revisions_rep_id_date_key UNIQUE (rep_id, date),
  CONSTRAINT day_revisions_rep_id_fkey FOREIGN KEY (rep_id) REFERENCES users(id),
  CONSTRAINT day_revisions_state_check CHECK (state = ANY (ARRAY['submitted'::text, 'approved'::text, 'rejected'::text])),
  CONSTRAINT day_revisions_work_type_check CHECK (work_type = ANY (ARRAY['meeting'::text, 'training'::text, 'camp'::text, 'transit'::text, 'leave'::text]))
);

CREATE INDEX day_revisions_date_idx ON day_revisions USING btree (date);
CREATE INDEX day_revisions_rep_id_idx ON day_revisions USING btree (rep_id) WHERE state = 'submitted'::text;
CREATE INDEX day_revisions_rep_id_tx_idx ON day_revisions USING btree (rep_id, tx);

CREATE TRIGGER keep_decision AFTER UPDATE ON day_revisions FOR EACH ROW WHEN (old.decided_at IS NOT NULL AND (old.state IS DISTINCT FROM new.state OR old.decided_at IS DISTINCT FROM new.decided_at)) EXECUTE FUNCTION keep_decision();
CREATE TRIGGER revive_areas AFTER INSERT OR UPDATE OF route_area_ids ON day_revisions FOR EACH ROW WHEN (new.route_area_ids <> '{}'::uuid[]) EXECUTE FUNCTION revive_revised_areas();
CREATE TRIGGER stamp BEFORE UPDATE ON day_revisions FOR EACH ROW EXECUTE FUNCTION stamp();

GRANT DELETE, INSERT, SELECT, UPDATE ON day_revisions TO crm_admin;
GRANT SELECT, UPDATE (comment, decided_at, decided_by, state) ON day_revisions TO crm_manager;
GRANT INSERT, SELECT, UPDATE ON day_revisions TO crm_rep;
GRANT DELETE, INSERT, SELECT, UPDATE ON day_revisions TO crm_system;

ALTER TABLE day_revisions ENABLE ROW LEVEL SECURITY;
ALTER TABLE day_revisions FORCE ROW LEVEL SECURITY;

CREATE POLICY admin ON day_revisions FOR ALL TO crm_admin
  USING ((( SELECT my_id() AS my_id) IS NOT NULL));
CREATE POLICY field ON day_revisions FOR SELECT TO crm_manager, crm_rep
  USING ((rep_id = ANY (( SELECT my_reps() AS my_reps)::uuid[])));
CREATE POLICY manager_decides ON day_revisions FOR UPDATE TO crm_manager
  USING (((rep_id = ANY (( SELECT my_reps() AS my_reps)::uuid[])) AND (state <> 'rejected'::text)))
  WITH CHECK ((decided_by = ( SELECT my_id() AS my_id)));
CREATE POLICY rep_adds ON day_revisions FOR INSERT TO crm_rep
  WITH CHECK (((rep_id = ( SELECT my_id() AS my_id)) AND (state = 'submitted'::text)));
CREATE POLICY rep_edits ON day_revisions FOR UPDATE TO crm_rep
  USING (((rep_id = ( SELECT my_id() AS my_id)) AND (state <> 'approved'::text)))
  WITH CHECK (((rep_id = ( SELECT my_id() AS my_id)) AND (state = 'submitted'::text)));
CREATE POLICY system ON day_revisions FOR ALL TO crm_system
  USING ((( SELECT NULLIF((CURRENT_USER = 'crm_system'::name), false) AS "nullif") IS NOT NULL));
