-- Written by `npm run schema`. Change it with a migration.

CREATE TABLE tokens (
  hash text NOT NULL,
  kind text NOT NULL,
  session_id uuid NOT NULL,
  user_id uuid NOT NULL,
  device_id text NOT NULL,
  expires_at timestamp with time zone NOT NULL,
  CONSTRAINT tokens_pkey PRIMARY KEY (hash),
  CONSTRAINT tokens_kind_check CHECK (kind = ANY (ARRAY['access'::text, 'refresh'::text])),
  CONSTRAINT tokens_user_id_fkey FOREIGN KEY (user_id) REFERENCES users(id)
);

CREATE INDEX tokens_user_id_idx ON tokens USING btree (user_id);

GRANT DELETE, INSERT, SELECT, UPDATE ON tokens TO crm_system;

ALTER TABLE tokens ENABLE ROW LEVEL SECURITY;
ALTER TABLE tokens FORCE ROW LEVEL SECURITY;

CREATE POLICY system ON tokens FOR ALL TO crm_system
  USING ((( SELECT NULLIF((CURRENT_USER = 'crm_system'::name), false) AS "nullif") IS NOT NULL));
