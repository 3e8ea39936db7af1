-- Written by `npm run schema`. Change it with a migration.

CREATE TABLE allowances (
  category text NOT NULL,
  from_date date NOT NULL,
  daily_amount numeric(12,2) NOT NULL,
  rate_per_km numeric(12,2) NOT NULL,
  tx xid8 NOT NULL DEFAULT pg_current_xact_id(),
  updated_at timestamp with time zone NOT NULL DEFAULT app_now(),
  deleted boolean NOT NULL DEFAULT false,
  CONSTRAINT allowances_pkey PRIMARY KEY (category, from_date),
  CONSTRAINT allowances_category_check CHECK (category = ANY (ARRAY['HQ'::text, 'EX'::text, 'OUT'::text])),
  CONSTRAINT allowances_daily_amount_check CHECK (daily_amount >= 0::numeric),
  CONSTRAINT allowances_rate_per_km_check CHECK (rate_per_km >= 0::numeric)
);

CREATE TRIGGER stamp BEFORE UPDATE ON allowances FOR EACH ROW EXECUTE FUNCTION stamp();

GRANT DELETE, INSERT, SELECT, UPDATE ON allowances TO crm_admin;
GRANT SELECT ON allowances TO crm_manager;
GRANT SELECT ON allowances TO crm_rep;
GRANT DELETE, INSERT, SELECT, UPDATE ON allowances TO crm_system;

ALTER TABLE allowances ENABLE ROW LEVEL SECURITY;
ALTER TABLE allowances FORCE ROW LEVEL SECURITY;

CREATE POLICY admin ON allowances FOR ALL TO crm_admin
  USING ((( SELECT my_id() AS my_id) IS NOT NULL));
CREATE POLICY field ON allowances FOR SELECT TO crm_manager, crm_rep
  USING ((( SELECT my_id() AS my_id) IS NOT NULL));
CREATE POLICY system ON allowances FOR ALL TO crm_system
  USING ((( SELECT NULLIF((CURRENT_USER = 'crm_system'::name), false) AS "nullif") IS NOT NULL));
