-- Written by `npm run schema`. Change it with a migration.

CREATE TABLE samples_given (
  rep_id uuid NOT NULL,
  month_start date NOT NULL,
  product_id uuid NOT NULL,
  qty bigint NOT NULL,
  CONSTRAINT samples_given_pkey PRIMARY KEY (rep_id, month_start, product_id)
) WITH (fillfactor=80);

GRANT DELETE, INSERT, SELECT, UPDATE ON samples_given TO crm_admin;
GRANT SELECT ON samples_given TO crm_manager;
GRANT SELECT ON samples_given TO crm_rep;
GRANT DELETE, INSERT, SELECT, UPDATE ON samples_given TO crm_system;

ALTER TABLE samples_given ENABLE ROW LEVEL SECURITY;
ALTER TABLE samples_given FORCE ROW LEVEL SECURITY;

CREATE POLICY admin ON samples_given FOR ALL TO crm_admin
  USING ((( SELECT my_id() AS my_id) IS NOT NULL));
CREATE POLICY field ON samples_given FOR SELECT TO crm_manager, crm_rep
  USING ((rep_id = ANY (( SELECT my_reps() AS my_reps)::uuid[])));
CREATE POLICY system ON samples_given FOR ALL TO crm_system
  USING ((( SELECT NULLIF((CURRENT_USER = 'crm_system'::name), false) AS "nullif") IS NOT NULL));
