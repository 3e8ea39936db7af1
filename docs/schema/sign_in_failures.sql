-- Written by `npm run schema`. Change it with a migration.

CREATE TABLE sign_in_failures (
  email text NOT NULL,
  failures integer NOT NULL,
  since timestamp with time zone NOT NULL,
  device_id text NOT NULL DEFAULT ''::text,
  CONSTRAINT sign_in_failures_pkey PRIMARY KEY (email, device_id)
);

GRANT DELETE, INSERT, SELECT, UPDATE ON sign_in_failures TO crm_system;

ALTER TABLE sign_in_failures ENABLE ROW LEVEL SECURITY;
ALTER TABLE sign_in_failures FORCE ROW LEVEL SECURITY;

CREATE POLICY system ON sign_in_failures FOR ALL TO crm_system
  USING ((( SELECT NULLIF((CURRENT_USER = 'crm_system'::name), false) AS "nullif") IS NOT NULL));
