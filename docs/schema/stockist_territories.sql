-- Written by `npm run schema`. Change it with a migration.

CREATE TABLE stockist_territories (
  territory_id uuid NOT NULL,
  outlet_id uuid NOT NULL,
  ended_at timestamp with time zone,
  CONSTRAINT stockist_territories_pkey PRIMARY KEY (territory_id, outlet_id),
  CONSTRAINT stockist_territories_outlet_id_fkey FOREIGN KEY (outlet_id) REFERENCES outlets(id),
  CONSTRAINT stockist_territories_territory_id_fkey FOREIGN KEY (territory_id) REFERENCES territories(id) ON DELETE CASCADE
);

CREATE INDEX stockist_territories_outlet_id_idx ON stockist_territories USING btree (outlet_id);

GRANT INSERT, SELECT, UPDATE ON stockist_territories TO crm_admin;
GRANT DELETE, INSERT, SELECT, UPDATE ON stockist_territories TO crm_system;

ALTER TABLE stockist_territories ENABLE ROW LEVEL SECURITY;
ALTER TABLE stockist_territories FORCE ROW LEVEL SECURITY;

CREATE POLICY admin ON stockist_territories FOR ALL TO crm_admin
  USING ((( SELECT my_id() AS my_id) IS NOT NULL));
CREATE POLICY system ON stockist_territories FOR ALL TO crm_system
  USING ((( SELECT NULLIF((CURRENT_USER = 'crm_system'::name), false) AS "nullif") IS NOT NULL));
