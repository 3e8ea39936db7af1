-- Written by `npm run schema`. Change it with a migration.

CREATE TABLE schema_version (
  version bigint NOT NULL,
  name text,
  md5 text,
  run_at timestamp with time zone,
  CONSTRAINT schema_version_pkey PRIMARY KEY (version)
);

ALTER TABLE schema_version ENABLE ROW LEVEL SECURITY;
ALTER TABLE schema_version FORCE ROW LEVEL SECURITY;

CREATE POLICY owner ON schema_version FOR ALL TO postgres
  USING (true);
