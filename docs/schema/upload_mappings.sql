-- Written by `npm run schema`. Change it with a migration.

CREATE TABLE upload_mappings (
  entity text NOT NULL,
  headings text NOT NULL,
  columns jsonb NOT NULL,
  answers jsonb NOT NULL,
  used_at timestamp with time zone NOT NULL DEFAULT clock_timestamp(),
  CONSTRAINT upload_mappings_pkey PRIMARY KEY (entity, headings)
);

GRANT DELETE, INSERT, SELECT, UPDATE ON upload_mappings TO crm_admin;
GRANT DELETE, INSERT, SELECT, UPDATE ON upload_mappings TO crm_system;

ALTER TABLE upload_mappings ENABLE ROW LEVEL SECURITY;
ALTER TABLE upload_mappings FORCE ROW LEVEL SECURITY;

CREATE POLICY admin ON upload_mappings FOR ALL TO crm_admin
  USING ((( SELECT my_id() AS my_id) IS NOT NULL));
CREATE POLICY system ON upload_mappings FOR ALL TO crm_system
  USING ((( SELECT NULLIF((CURRENT_USER = 'crm_system'::name), false) AS "nullif") IS NOT NULL));
