-- Written by `npm run schema`. Change it with a migration.

CREATE TABLE lost_approvals (
  rep_id uuid NOT NULL,
  month year_month NOT NULL,
  approved_at timestamp with time zone NOT NULL,
  total numeric(14,2) NOT NULL,
  lines jsonb NOT NULL,
  CONSTRAINT lost_approvals_pkey PRIMARY KEY (rep_id, month),
  CONSTRAINT lost_approvals_rep_id_fkey FOREIGN KEY (rep_id) REFERENCES users(id)
);

GRANT SELECT ON lost_approvals TO crm_admin;
GRANT SELECT ON lost_approvals TO crm_manager;
GRANT SELECT ON lost_approvals TO crm_rep;
GRANT DELETE, INSERT, SELECT, UPDATE ON lost_approvals TO crm_system;

ALTER TABLE lost_approvals ENABLE ROW LEVEL SECURITY;
ALTER TABLE lost_approvals FORCE ROW LEVEL SECURITY;

CREATE POLICY admin ON lost_approvals FOR ALL TO crm_admin
  USING ((( SELECT my_id() AS my_id) IS NOT NULL));
CREATE POLICY field ON lost_approvals FOR SELECT TO crm_manager, crm_rep
  USING (false);
CREATE POLICY system ON lost_approvals FOR ALL TO crm_system
  USING ((( SELECT NULLIF((CURRENT_USER = 'crm_system'::name), false) AS "nullif") IS NOT NULL));
