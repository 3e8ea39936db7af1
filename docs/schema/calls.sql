-- Written by `npm run schema`. Change it with a migration.

CREATE TABLE calls (
  id uuid NOT NULL,
  dcr_id uuid NOT NULL,
  rep_id uuid NOT NULL,
  date date NOT NULL,
  "time" timestamp with time zone NOT NULL,
  recorded_at timestamp with time zone NOT NULL,
  outlet_id uuid NOT NULL,
  outlet_type text NOT NULL,
  outlet_name text NOT NULL,
  route_area_id uuid NOT NULL,
  territory_id uuid NOT NULL,
  speciality text,
  visit_class text,
  category text NOT NULL,
  distance_km numeric(7,2) NOT NULL,
  deviation boolean NOT NULL,
  outcome text NOT NULL,
  reason text,
  joint_with_manager boolean NOT NULL,
  notes text,
  next_objective text,
  stockist_id uuid,
  products_detailed uuid[] NOT NULL,
  samples jsonb NOT NULL,
  orders jsonb NOT NULL,
  rcpa jsonb NOT NULL,
  detail_views jsonb NOT NULL,
  order_value numeric(20,2) NOT NULL,
  deleted boolean NOT NULL DEFAULT false,
  tx xid8 NOT NULL DEFAULT pg_current_xact_id(),
  updated_at timestamp with time zone NOT NULL DEFAULT app_now(),
  rev integer NOT NULL DEFAULT 1,
  digests text[] NOT NULL DEFAULT '{}'::text[],
  month_start date GENERATED ALWAYS AS (date_trunc('month'::text, date::timestamp without time zone)) STORED,
  edit_key text,
  first_recorded_at timestamp with time zone,
  over_limit_reason text,
  CONSTRAINT calls_pkey PRIMARY KEY (id),
  CONSTRAINT calls_outcome_check CHECK (outcome = ANY (ARRAY['met'::text, 'notMet'::text]))
) WITH (autovacuum_vacuum_insert_scale_factor=0.005);

CREATE INDEX calls_by_day ON calls USING btree (date, rep_id, outlet_id, outlet_type) INCLUDE (outcome, deviation, order_value, territory_id, deleted);
CREATE INDEX calls_on_doctors ON calls USING btree (month_start, outlet_id, rep_id, date) WHERE outlet_type = 'doctor'::text AND outcome = 'met'::text AND NOT deleted;
CREATE INDEX calls_on_trade ON calls USING btree (date, rep_id, outlet_id) INCLUDE (territory_id) WHERE outlet_type <> 'doctor'::text AND outcome = 'met'::text AND NOT deleted;
CREATE INDEX calls_outlet_id_time_idx ON calls USING btree (outlet_id, "time");
CREATE INDEX calls_rep_id_date_idx ON calls USING btree (rep_id, date);
CREATE INDEX calls_with_audits ON calls USING btree (date) WHERE rcpa <> '[]'::jsonb;
CREATE INDEX calls_with_manager ON calls USING btree (date, rep_id) WHERE joint_with_manager AND NOT deleted;
CREATE INDEX calls_with_orders ON calls USING btree (date, rep_id, outlet_id, outlet_type) INCLUDE (order_value, territory_id) WHERE orders <> '[]'::jsonb AND NOT deleted;

CREATE TRIGGER stamp BEFORE UPDATE ON calls FOR EACH ROW EXECUTE FUNCTION stamp();
CREATE TRIGGER tally_added_calls AFTER INSERT ON calls REFERENCING NEW TABLE AS added FOR EACH STATEMENT EXECUTE FUNCTION tally_added_calls();
CREATE TRIGGER tally_changed_call AFTER UPDATE ON calls FOR EACH ROW WHEN (old.samples <> new.samples OR old.deleted <> new.deleted) EXECUTE FUNCTION tally_changed_call();

GRANT SELECT ON calls TO crm_admin;
GRANT SELECT ON calls TO crm_manager;
GRANT INSERT, SELECT, UPDATE ON calls TO crm_rep;
GRANT DELETE, INSERT, SELECT, UPDATE ON calls TO crm_system;

ALTER TABLE calls ENABLE ROW LEVEL SECURITY;
ALTER TABLE calls FORCE ROW LEVEL SECURITY;

CREATE POLICY admin ON calls FOR ALL TO crm_admin
  USING ((( SELECT my_id() AS my_id) IS NOT NULL));
CREATE POLICY field ON calls FOR SELECT TO crm_manager, crm_rep
  USING ((rep_id = ANY (( SELECT my_reps() AS my_reps)::uuid[])));
CREATE POLICY rep_adds ON calls FOR INSERT TO crm_rep
  WITH CHECK (((rep_id = ( SELECT my_id() AS my_id)) AND ( SELECT ((d.state <> 'closed'::text) OR (d.tx = pg_current_xact_id()))
   FROM dcrs d
  WHERE (d.id = calls.dcr_id)) AND ( SELECT true
   FROM listings l
  WHERE (l.outlet_id = calls.outlet_id)
 LIMIT 1)));
CREATE POLICY rep_edits ON calls FOR UPDATE TO crm_rep
  USING (((rep_id = ( SELECT my_id() AS my_id)) AND true))
  WITH CHECK (((rep_id = ( SELECT my_id() AS my_id)) AND ( SELECT ((d.state <> 'closed'::text) OR (d.tx = pg_current_xact_id()))
   FROM dcrs d
  WHERE (d.id = calls.dcr_id)) AND ( SELECT true
   FROM listings l
  WHERE (l.outlet_id = calls.outlet_id)
 LIMIT 1)));
CREATE POLICY system ON calls FOR ALL TO crm_system
  USING ((( SELECT NULLIF((CURRENT_USER = 'crm_system'::name), false) AS "nullif") IS NOT NULL));
