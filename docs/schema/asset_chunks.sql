-- Written by `npm run schema`. Change it with a migration.

CREATE TABLE asset_chunks (
  asset_id uuid NOT NULL,
  "position" integer NOT NULL,
  bytes bytea NOT NULL,
  CONSTRAINT asset_chunks_pkey PRIMARY KEY (asset_id, "position"),
  CONSTRAINT asset_chunks_asset_id_fkey FOREIGN KEY (asset_id) REFERENCES assets(id)
);

GRANT DELETE, INSERT, SELECT, UPDATE ON asset_chunks TO crm_admin;
GRANT SELECT ON asset_chunks TO crm_manager;
GRANT SELECT ON asset_chunks TO crm_rep;
GRANT DELETE, INSERT, SELECT, UPDATE ON asset_chunks TO crm_system;

ALTER TABLE asset_chunks ENABLE ROW LEVEL SECURITY;
ALTER TABLE asset_chunks FORCE ROW LEVEL SECURITY;

CREATE POLICY admin ON asset_chunks FOR ALL TO crm_admin
  USING ((( SELECT my_id() AS my_id) IS NOT NULL));
CREATE POLICY field ON asset_chunks FOR SELECT TO crm_manager, crm_rep
  USING ((( SELECT my_id() AS my_id) IS NOT NULL));
CREATE POLICY system ON asset_chunks FOR ALL TO crm_system
  USING ((( SELECT NULLIF((CURRENT_USER = 'crm_system'::name), false) AS "nullif") IS NOT NULL));
