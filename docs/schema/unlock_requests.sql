-- Written by `npm run schema`. Change it with a migration.

CREATE TABLE unlock_requests (
  id uuid NOT NULL,
  rep_id uuid NOT NULL,
  date date NOT NULL,
  reason text NOT NULL,
  state text NOT NULL,
  comment text,
  requested_at timestamp with time zone NOT NULL DEFAULT app_now(),
  decided_at timestamp with time zone,
  decided_by uuid,
  tx xid8 NOT NULL DEFAULT pg_current_xact_id(),
  updated_at timestamp with time zone NOT NULL DEFAULT app_now(),
  rev integer NOT NULL DEFAULT 1,
  digests text[] NOT NULL DEFAULT '{}'::text[],
  edit_key text,
  CONSTRAINT unlock_requests_pkey PRIMARY KEY (id),
  CONSTRAINT unlock_requests_decided_by_fkey FOREIGN KEY (decided_by) REFERENCES users(id),
  CONSTRAINT unlock_requests_rep_id_fkey FOREIGN KEY (rep_id) REFERENCES users(id),
  CONSTRAINT unlock_requests_state_check CHECK (state = ANY (ARRAY['requested'::text, 'granted'::text, 'declined'::text]))
);

CREATE INDEX unlock_requests_decided_at_idx ON unlock_requests USING btree (decided_at) WHERE state = 'declined'::text;
CREATE INDEX unlock_requests_rep_id_date_idx ON unlock_requests USING btree (rep_id, date);
CREATE INDEX unlock_requests_requested_at_idx ON unlock_requests USING btree (requested_at) WHERE state = 'requested'::text;

CREATE TRIGGER stamp BEFORE UPDATE ON unlock_requests FOR EACH ROW EXECUTE FUNCTION stamp();

GRANT DELETE, INSERT, SELECT, UPDATE ON unlock_requests TO crm_admin;
GRANT SELECT ON unlock_requests TO crm_manager;
GRANT INSERT, SELECT, UPDATE ON unlock_requests TO crm_rep;
GRANT DELETE, INSERT, SELECT, UPDATE ON unlock_requests TO crm_system;

ALTER TABLE unlock_requests ENABLE ROW LEVEL SECURITY;
ALTER TABLE unlock_requests FORCE ROW LEVEL SECURITY;

CREATE POLICY admin ON unlock_requests FOR ALL TO crm_admin
  USING ((( SELECT my_id() AS my_id) IS NOT NULL));
CREATE POLICY field ON unlock_requests FOR SELECT TO crm_manager, crm_rep
  USING ((rep_id = ANY (( SELECT my_reps() AS my_reps)::uuid[])));
CREATE POLICY rep_adds ON unlock_requests FOR INSERT TO crm_rep
  WITH CHECK (((rep_id = ( SELECT my_id() AS my_id)) AND (state = 'requested'::text)));
CREATE POLICY rep_edits ON unlock_requests FOR UPDATE TO crm_rep
  USING (((rep_id = ( SELECT my_id() AS my_id)) AND (state = 'requested'::text)))
  WITH CHECK (((rep_id = ( SELECT my_id() AS my_id)) AND (state = 'requested'::text)));
CREATE POLICY system ON unlock_requests FOR ALL TO crm_system
  USING ((( SELECT NULLIF((CURRENT_USER = 'crm_system'::name), false) AS "nullif") IS NOT NULL));
