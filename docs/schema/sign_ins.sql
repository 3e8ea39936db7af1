-- Written by `npm run schema`. Change it with a migration.

CREATE TABLE sign_ins (
  session_id uuid NOT NULL,
  user_id uuid NOT NULL,
  device_id text NOT NULL,
  key_hash text,
  refresh_hash text,
  role text NOT NULL,
  password_replaced boolean NOT NULL DEFAULT false,
  CONSTRAINT sign_ins_pkey PRIMARY KEY (session_id),
  CONSTRAINT sign_ins_key_hash_key UNIQUE (key_hash),
  CONSTRAINT sign_ins_refresh_hash_key UNIQUE (refresh_hash),
  CONSTRAINT sign_ins_user_id_fkey FOREIGN KEY (user_id) REFERENCES users(id)
);

CREATE INDEX sign_ins_user_id_device_id_idx ON sign_ins USING btree (user_id, device_id);

GRANT DELETE, INSERT, SELECT, UPDATE ON sign_ins TO crm_system;

ALTER TABLE sign_ins ENABLE ROW LEVEL SECURITY;
ALTER TABLE sign_ins FORCE ROW LEVEL SECURITY;

CREATE POLICY system ON sign_ins FOR ALL TO crm_system
  USING ((( SELECT NULLIF((CURRENT_USER = 'crm_system'::name), false) AS "nullif") IS NOT NULL));
