-- Written by `npm run schema`. Change it with a migration.

CREATE TABLE credentials (
  user_id uuid NOT NULL,
  password_hash text NOT NULL,
  changed_at timestamp with time zone,
  CONSTRAINT credentials_pkey PRIMARY KEY (user_id),
  CONSTRAINT credentials_user_id_fkey FOREIGN KEY (user_id) REFERENCES users(id)
);

GRANT DELETE, INSERT, SELECT, UPDATE ON credentials TO crm_system;

ALTER TABLE credentials ENABLE ROW LEVEL SECURITY;
ALTER TABLE credentials FORCE ROW LEVEL SECURITY;

CREATE POLICY system ON credentials FOR ALL TO crm_system
  USING ((( SELECT NULLIF((CURRENT_USER = 'crm_system'::name), false) AS "nullif") IS NOT NULL));
