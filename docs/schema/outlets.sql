-- Written by `npm run schema`. Change it with a migration.

CREATE TABLE outlets (
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  type text NOT NULL,
  name text NOT NULL,
  code text,
  route_area_id uuid NOT NULL,
  territory_id uuid NOT NULL,
  speciality text,
  visit_class text,
  phone text,
  notes text,
  retired boolean NOT NULL DEFAULT false,
  retired_reason text,
  listed_from date NOT NULL DEFAULT app_today(),
  listed_to date,
  earlier_class text,
  class_from date,
  created_by uuid DEFAULT my_id(),
  created_at timestamp with time zone NOT NULL DEFAULT app_now(),
  tx xid8 NOT NULL DEFAULT pg_current_xact_id(),
  updated_at timestamp with time zone NOT NULL DEFAULT app_now(),
  rev integer NOT NULL DEFAULT 1,
  digests text[] NOT NULL DEFAULT '{}'::text[],
  search_key text COLLATE "C" NOT NULL DEFAULT ''::text,
  edit_key text,
  hospital text,
  address text,
  qualification text,
  registration_no text,
  email text,
  birthday text,
  visit_days integer[],
  visit_hours jsonb,
  visits_per_month integer,
  earlier_visits_per_month integer,
  visits_from date,
  focus_product_ids uuid[],
  other_area_ids uuid[],
  chemist_ids uuid[],
  merged_into uuid,
  merged_ids uuid[],
  distinct_from uuid[],
  CONSTRAINT outlets_pkey PRIMARY KEY (id),
  CONSTRAINT merged_is_retired CHECK (merged_into IS NULL OR retired),
  CONSTRAINT outlets_check CHECK (type = 'doctor'::text OR speciality IS NULL AND visit_class IS NULL),
  CONSTRAINT outlets_created_by_fkey FOREIGN KEY (created_by) REFERENCES users(id),
  CONSTRAINT outlets_merged_into_fkey FOREIGN KEY (merged_into) REFERENCES outlets(id),
  CONSTRAINT outlets_name_check CHECK (name <> ''::text),
  CONSTRAINT outlets_route_area_id_territory_id_fkey FOREIGN KEY (route_area_id, territory_id) REFERENCES route_areas(id, territory_id),
  CONSTRAINT outlets_type_check CHECK (type = ANY (ARRAY['doctor'::text, 'chemist'::text, 'stockist'::text, 'superStockist'::text])),
  CONSTRAINT outlets_visit_class_check CHECK (visit_class = ANY (ARRAY['A'::text, 'B'::text, 'C'::text])),
  CONSTRAINT outlets_visits_per_month_check CHECK (visits_per_month >= 0 AND visits_per_month <= 31)
);

CREATE INDEX outlets_merged ON outlets USING btree (territory_id) WHERE merged_into IS NOT NULL;
CREATE INDEX outlets_route_area_id_idx ON outlets USING btree (route_area_id);
CREATE INDEX outlets_territory_id_tx_idx ON outlets USING btree (territory_id, tx);

CREATE TRIGGER date_outlet_change BEFORE UPDATE OF visit_class, visits_per_month, retired ON outlets FOR EACH ROW EXECUTE FUNCTION date_outlet_change();
CREATE TRIGGER key_outlet BEFORE INSERT OR UPDATE OF name, speciality, route_area_id, code, phone, type, hospital, address, qualification, registration_no, email ON outlets FOR EACH ROW EXECUTE FUNCTION key_outlet();
CREATE TRIGGER limit_other_areas BEFORE INSERT OR UPDATE OF route_area_id, other_area_ids ON outlets FOR EACH ROW WHEN (new.other_area_ids IS NOT NULL) EXECUTE FUNCTION limit_other_areas();
CREATE TRIGGER list_outlets AFTER INSERT ON outlets REFERENCING NEW TABLE AS added FOR EACH STATEMENT EXECUTE FUNCTION list_outlets();
CREATE TRIGGER record_list_change AFTER UPDATE OF visit_class, visits_per_month, retired ON outlets FOR EACH ROW WHEN (app_setting('app.role'::text) = 'rep'::text AND new.listed_from < app_today()) EXECUTE FUNCTION record_list_change();
CREATE TRIGGER relist_outlets AFTER UPDATE ON outlets REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows FOR EACH STATEMENT EXECUTE FUNCTION relist_outlets();
CREATE TRIGGER stamp BEFORE UPDATE ON outlets FOR EACH ROW EXECUTE FUNCTION stamp();
CREATE TRIGGER unshare_stockist AFTER UPDATE ON outlets FOR EACH ROW WHEN (new.type <> old.type OR new.territory_id <> old.territory_id) EXECUTE FUNCTION unshare_stockist();

GRANT INSERT, SELECT, UPDATE ON outlets TO crm_admin;
GRANT SELECT ON outlets TO crm_manager;
GRANT INSERT, SELECT, UPDATE ON outlets TO crm_rep;
GRANT INSERT, SELECT, UPDATE ON outlets TO crm_system;

ALTER TABLE outlets ENABLE ROW LEVEL SECURITY;
ALTER TABLE outlets FORCE ROW LEVEL SECURITY;

CREATE POLICY admin ON outlets FOR ALL TO crm_admin
  USING ((( SELECT my_id() AS my_id) IS NOT NULL));
CREATE POLICY field ON outlets FOR SELECT TO crm_manager, crm_rep
  USING ((territory_id = ANY (( SELECT my_territories() AS my_territories)::uuid[])));
CREATE POLICY rep_adds ON outlets FOR INSERT TO crm_rep
  WITH CHECK ((territory_id = ANY (( SELECT my_territories() AS my_territories)::uuid[])));
CREATE POLICY rep_edits ON outlets FOR UPDATE TO crm_rep
  USING ((territory_id = ANY (( SELECT my_territories() AS my_territories)::uuid[])));
CREATE POLICY system ON outlets FOR ALL TO crm_system
  USING ((( SELECT NULLIF((CURRENT_USER = 'crm_system'::name), false) AS "nullif") IS NOT NULL));
