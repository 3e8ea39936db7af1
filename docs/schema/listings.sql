-- Written by `npm run schema`. Change it with a migration.

CREATE TABLE listings (
  outlet_id uuid NOT NULL,
  from_at timestamp with time zone NOT NULL,
  to_at timestamp with time zone NOT NULL DEFAULT 'infinity'::timestamp with time zone,
  from_date date NOT NULL DEFAULT '-infinity'::date,
  to_date date NOT NULL DEFAULT 'infinity'::date,
  type text NOT NULL,
  name text NOT NULL,
  route_area_id uuid NOT NULL,
  territory_id uuid NOT NULL,
  speciality text,
  visit_class text,
  listed_from date NOT NULL,
  listed_to date,
  visits_per_month integer
);

CREATE INDEX listings_of_doctors ON listings USING btree (outlet_id) INCLUDE (from_date, to_date, listed_from, listed_to, territory_id, name, speciality, visit_class, visits_per_month) WHERE type = 'doctor'::text;
CREATE INDEX listings_outlet_id_idx ON listings USING btree (outlet_id);
CREATE INDEX listings_territory_id_type_idx ON listings USING btree (territory_id, type);

CREATE TRIGGER revive_areas AFTER INSERT ON listings REFERENCING NEW TABLE AS added FOR EACH STATEMENT EXECUTE FUNCTION revive_used_areas();

GRANT DELETE, INSERT, SELECT, UPDATE ON listings TO crm_admin;
GRANT SELECT ON listings TO crm_manager;
GRANT SELECT ON listings TO crm_rep;
GRANT DELETE, INSERT, SELECT, UPDATE ON listings TO crm_system;

ALTER TABLE listings ENABLE ROW LEVEL SECURITY;
ALTER TABLE listings FORCE ROW LEVEL SECURITY;

CREATE POLICY admin ON listings FOR ALL TO crm_admin
  USING ((( SELECT my_id() AS my_id) IS NOT NULL));
CREATE POLICY field ON listings FOR SELECT TO crm_manager, crm_rep
  USING (((territory_id = ANY (( SELECT my_past_territories() AS my_past_territories)::uuid[])) AND ((territory_id = ANY (( SELECT my_territories() AS my_territories)::uuid[])) OR (EXISTS ( SELECT
   FROM holdings h
  WHERE ((h.territory_id = listings.territory_id) AND (listings.from_at <= h.ended_at)))))));
CREATE POLICY system ON listings FOR ALL TO crm_system
  USING ((( SELECT NULLIF((CURRENT_USER = 'crm_system'::name), false) AS "nullif") IS NOT NULL));
