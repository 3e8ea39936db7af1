-- Written by `npm run schema`. Change it with a migration.

CREATE TABLE settings (
  id text NOT NULL DEFAULT 'company'::text,
  company_name text NOT NULL DEFAULT 'Pharma CRM'::text,
  time_zone text NOT NULL,
  currency text NOT NULL DEFAULT 'INR'::text,
  weekly_off integer[] NOT NULL DEFAULT '{7}'::integer[],
  year_start_month integer NOT NULL DEFAULT 4,
  tx xid8 NOT NULL DEFAULT pg_current_xact_id(),
  updated_at timestamp with time zone NOT NULL DEFAULT app_now(),
  exception_limits jsonb NOT NULL DEFAULT '{}'::jsonb,
  sample_limit integer,
  target_basis text NOT NULL DEFAULT 'secondary'::text,
  past_sample_rules jsonb NOT NULL DEFAULT '{}'::jsonb,
  CONSTRAINT settings_pkey PRIMARY KEY (id),
  CONSTRAINT settings_currency_check CHECK (currency ~ '^[A-Z]{3}$'::text),
  CONSTRAINT settings_id_check CHECK (id = 'company'::text),
  CONSTRAINT settings_sample_limit_check CHECK (sample_limit >= 0),
  CONSTRAINT settings_target_basis_check CHECK (target_basis = ANY (ARRAY['primary'::text, 'secondary'::text])),
  CONSTRAINT settings_weekly_off_check CHECK (weekly_off <@ '{1,2,3,4,5,6,7}'::integer[]),
  CONSTRAINT settings_year_start_month_check CHECK (year_start_month >= 1 AND year_start_month <= 12)
);

CREATE TRIGGER keep_sample_rule BEFORE UPDATE ON settings FOR EACH ROW WHEN (old.sample_limit IS DISTINCT FROM new.sample_limit OR old.year_start_month <> new.year_start_month) EXECUTE FUNCTION keep_sample_rule('year_start_month');
CREATE TRIGGER stamp BEFORE UPDATE ON settings FOR EACH ROW EXECUTE FUNCTION stamp();

GRANT DELETE, INSERT, SELECT, UPDATE ON settings TO crm_admin;
GRANT SELECT ON settings TO crm_manager;
GRANT SELECT ON settings TO crm_rep;
GRANT DELETE, INSERT, SELECT, UPDATE ON settings TO crm_system;

ALTER TABLE settings ENABLE ROW LEVEL SECURITY;
ALTER TABLE settings FORCE ROW LEVEL SECURITY;

CREATE POLICY admin ON settings FOR ALL TO crm_admin
  USING ((( SELECT my_id() AS my_id) IS NOT NULL));
CREATE POLICY field ON settings FOR SELECT TO crm_manager, crm_rep
  USING ((( SELECT my_id() AS my_id) IS NOT NULL));
CREATE POLICY system ON settings FOR ALL TO crm_system
  USING ((( SELECT NULLIF((CURRENT_USER = 'crm_system'::name), false) AS "nullif") IS NOT NULL));
