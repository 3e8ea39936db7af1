-- Written by `npm run schema`. Change it with a migration.

CREATE TABLE visit_norms (
  from_month year_month NOT NULL,
  class_a integer NOT NULL,
  class_b integer NOT NULL,
  class_c integer NOT NULL,
  unclassed integer NOT NULL,
  calls_per_day integer NOT NULL,
  deleted boolean NOT NULL DEFAULT false,
  tx xid8 NOT NULL DEFAULT pg_current_xact_id(),
  updated_at timestamp with time zone NOT NULL DEFAULT app_now(),
  CONSTRAINT visit_norms_pkey PRIMARY KEY (from_month),
  CONSTRAINT visit_norms_calls_per_day_check CHECK (calls_per_day >= 0),
  CONSTRAINT visit_norms_class_a_check CHECK (class_a >= 0),
  CONSTRAINT visit_norms_class_b_check CHECK (class_b >= 0),
  CONSTRAINT visit_norms_class_c_check CHECK (class_c >= 0),
  CONSTRAINT visit_norms_unclassed_check CHECK (unclassed >= 0)
);

CREATE TRIGGER stamp BEFORE UPDATE ON visit_norms FOR EACH ROW EXECUTE FUNCTION stamp();

GRANT DELETE, INSERT, SELECT, UPDATE ON visit_norms TO crm_admin;
GRANT SELECT ON visit_norms TO crm_manager;
GRANT SELECT ON visit_norms TO crm_rep;
GRANT DELETE, INSERT, SELECT, UPDATE ON visit_norms TO crm_system;

ALTER TABLE visit_norms ENABLE ROW LEVEL SECURITY;
ALTER TABLE visit_norms FORCE ROW LEVEL SECURITY;

CREATE POLICY admin ON visit_norms FOR ALL TO crm_admin
  USING ((( SELECT my_id() AS my_id) IS NOT NULL));
CREATE POLICY field ON visit_norms FOR SELECT TO crm_manager, crm_rep
  USING ((( SELECT my_id() AS my_id) IS NOT NULL));
CREATE POLICY system ON visit_norms FOR ALL TO crm_system
  USING ((( SELECT NULLIF((CURRENT_USER = 'crm_system'::name), false) AS "nullif") IS NOT NULL));
