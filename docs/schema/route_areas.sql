-- Written by `npm run schema`. Change it with a migration.

CREATE TABLE route_areas (
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  territory_id uuid NOT NULL,
  name text NOT NULL,
  sequence integer NOT NULL,
  category text NOT NULL DEFAULT 'HQ'::text,
  distance_km numeric(7,2) NOT NULL DEFAULT 0,
  deleted boolean NOT NULL DEFAULT false,
  tx xid8 NOT NULL DEFAULT pg_current_xact_id(),
  updated_at timestamp with time zone NOT NULL DEFAULT app_now(),
  CONSTRAINT route_areas_pkey PRIMARY KEY (id),
  CONSTRAINT route_areas_category_check CHECK (category = ANY (ARRAY['HQ'::text, 'EX'::text, 'OUT'::text])),
  CONSTRAINT route_areas_distance_km_check CHECK (distance_km >= 0::numeric),
  CONSTRAINT route_areas_id_territory_id_key UNIQUE (id, territory_id),
  CONSTRAINT route_areas_territory_id_fkey FOREIGN KEY (territory_id) REFERENCES territories(id)
);

CREATE UNIQUE INDEX route_areas_name ON route_areas USING btree (territory_id, lower(name)) WHERE NOT deleted;
CREATE INDEX route_areas_territory_id_idx ON route_areas USING btree (territory_id);

CREATE TRIGGER rekey_area AFTER UPDATE OF name ON route_areas FOR EACH ROW WHEN (new.name <> old.name) EXECUTE FUNCTION rekey_area();
CREATE TRIGGER stamp BEFORE UPDATE ON route_areas FOR EACH ROW EXECUTE FUNCTION stamp();

GRANT DELETE, INSERT, SELECT, UPDATE ON route_areas TO crm_admin;
GRANT SELECT ON route_areas TO crm_manager;
GRANT SELECT ON route_areas TO crm_rep;
GRANT DELETE, INSERT, SELECT, UPDATE ON route_areas TO crm_system;

ALTER TABLE route_areas ENABLE ROW LEVEL SECURITY;
ALTER TABLE route_areas FORCE ROW LEVEL SECURITY;

CREATE POLICY admin ON route_areas FOR ALL TO crm_admin
  USING ((( SELECT my_id() AS my_id) IS NOT NULL));
CREATE POLICY field ON route_areas FOR SELECT TO crm_manager, crm_rep
  USING ((territory_id = ANY (( SELECT my_past_territories() AS my_past_territories)::uuid[])));
CREATE POLICY system ON route_areas FOR ALL TO crm_system
  USING ((( SELECT NULLIF((CURRENT_USER = 'crm_system'::name), false) AS "nullif") IS NOT NULL));
