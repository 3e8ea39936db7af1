-- Written by `npm run schema`. Change it with a migration.

CREATE TABLE one_time_codes (
  user_id uuid NOT NULL,
  code_hash text NOT NULL,
  expires_at timestamp with time zone NOT NULL,
  CONSTRAINT one_time_codes_pkey PRIMARY KEY (user_id),
  CONSTRAINT one_time_codes_user_id_fkey FOREIGN KEY (user_id) REFERENCES users(id)
);

GRANT DELETE, INSERT, SELECT, UPDATE ON one_time_codes TO crm_system;

ALTER TABLE one_time_codes ENABLE ROW LEVEL SECURITY;
ALTER TABLE one_time_codes FORCE ROW LEVEL SECURITY;

CREATE POLICY system ON one_time_codes FOR ALL TO crm_system
  USING ((( SELECT NULLIF((CURRENT_USER = 'crm_system'::name), false) AS "nullif") IS NOT NULL));
