-- Written by `npm run schema`. Change it with a migration.

CREATE TABLE dcrs (
  id uuid NOT NULL,
  rep_id uuid NOT NULL,
  date date NOT NULL,
  state text NOT NULL DEFAULT 'open'::text,
  area_ids uuid[] NOT NULL DEFAULT '{}'::uuid[],
  planned_outlet_ids uuid[] NOT NULL DEFAULT '{}'::uuid[],
  call_count integer NOT NULL DEFAULT 0,
  unlock_count integer NOT NULL DEFAULT 0,
  late boolean NOT NULL DEFAULT false,
  closed_at timestamp with time zone,
  km numeric(6,2),
  suggested_km numeric(8,2),
  category text,
  remarks text NOT NULL DEFAULT ''::text,
  digests text[] NOT NULL DEFAULT '{}'::text[],
  tx xid8 NOT NULL DEFAULT pg_current_xact_id(),
  updated_at timestamp with time zone NOT NULL DEFAULT app_now(),
  closed_as text,
  paid_area_ids uuid[],
  unlocked_at timestamp with time zone,
  start_area_id uuid,
  night_area_id uuid,
  CONSTRAINT dcrs_pkey PRIMARY KEY (id),
  CONSTRAINT dcrs_category_check CHECK (category = ANY (ARRAY['HQ'::text, 'EX'::text, 'OUT'::text])),
  CONSTRAINT dcrs_check CHECK (state <> 'closed'::text OR closed_at IS NOT NULL AND km IS NOT NULL),
  CONSTRAINT dcrs_closed_as_check CHECK (closed_as = ANY (ARRAY['field'::text, 'meeting'::text, 'training'::text, 'camp'::text, 'transit'::text, 'leave'::text, 'holiday'::text])),
  CONSTRAINT dcrs_km_check CHECK (km >= 0::numeric AND km <= 1000::numeric),
  CONSTRAINT dcrs_rep_id_date_key UNIQUE (rep_id, date),
  CONSTRAINT dcrs_rep_id_fkey FOREIGN KEY (rep_id) REFERENCES users(id),
  CONSTRAINT dcrs_state_check CHECK (state = ANY (ARRAY['open'::text, 'closed'::text, 'unlocked'::text]))
);

CREATE INDEX dcrs_date_idx ON dcrs USING btree (date);
CREATE INDEX dcrs_rep_id_tx_idx ON dcrs USING btree (rep_id, tx);

CREATE TRIGGER revive_areas AFTER INSERT OR UPDATE OF area_ids ON dcrs FOR EACH ROW WHEN (new.area_ids <> '{}'::uuid[]) EXECUTE FUNCTION revive_used_areas();
CREATE TRIGGER stamp BEFORE UPDATE ON dcrs FOR EACH ROW EXECUTE FUNCTION stamp();

GRANT INSERT, SELECT, UPDATE ON dcrs TO crm_admin;
GRANT SELECT ON dcrs TO crm_manager;
GRANT INSERT, SELECT, UPDATE ON dcrs TO crm_rep;
GRANT INSERT, SELECT, UPDATE ON dcrs TO crm_system;

ALTER TABLE dcrs ENABLE ROW LEVEL SECURITY;
ALTER TABLE dcrs FORCE ROW LEVEL SECURITY;

CREATE POLICY admin ON dcrs FOR ALL TO crm_admin
  USING ((( SELECT my_id() AS my_id) IS NOT NULL));
CREATE POLICY field ON dcrs FOR SELECT TO crm_manager, crm_rep
  USING ((rep_id = ANY (( SELECT my_reps() AS my_reps)::uuid[])));
CREATE POLICY rep_adds ON dcrs FOR INSERT TO crm_rep
  WITH CHECK (((rep_id = ( SELECT my_id() AS my_id)) AND true));
CREATE POLICY rep_edits ON dcrs FOR UPDATE TO crm_rep
  USING (((rep_id = ( SELECT my_id() AS my_id)) AND (state <> 'closed'::text)))
  WITH CHECK (((rep_id = ( SELECT my_id() AS my_id)) AND true));
CREATE POLICY system ON dcrs FOR ALL TO crm_system
  USING ((( SELECT NULLIF((CURRENT_USER = 'crm_system'::name), false) AS "nullif") IS NOT NULL));
