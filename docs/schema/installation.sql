-- Written by `npm run schema`. Change it with a migration.

CREATE TABLE installation (
  id boolean NOT NULL DEFAULT true,
  epoch uuid NOT NULL DEFAULT gen_random_uuid(),
  system_identifier text NOT NULL,
  setup_token_hash text,
  restored_at timestamp with time zone,
  restored_to timestamp with time zone,
  days_reviewed boolean NOT NULL DEFAULT true,
  CONSTRAINT installation_pkey PRIMARY KEY (id),
  CONSTRAINT installation_id_check CHECK (id)
);

GRANT DELETE, INSERT, SELECT, UPDATE ON installation TO crm_system;

ALTER TABLE installation ENABLE ROW LEVEL SECURITY;
ALTER TABLE installation FORCE ROW LEVEL SECURITY;

CREATE POLICY system ON installation FOR ALL TO crm_system
  USING ((( SELECT NULLIF((CURRENT_USER = 'crm_system'::name), false) AS "nullif") IS NOT NULL));
