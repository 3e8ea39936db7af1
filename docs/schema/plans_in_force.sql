-- Written by `npm run schema`. Change it with a migration.

CREATE VIEW plans_in_force WITH (security_invoker=true) AS
 SELECT DISTINCT ON (rep_id, month) id,
    rep_id,
    month,
    state,
    days
   FROM tour_plans
  WHERE NOT deleted AND state <> 'rejected'::text
  ORDER BY rep_id, month, decided_at DESC NULLS LAST, edited_at DESC, id DESC;

GRANT SELECT ON plans_in_force TO crm_admin;
GRANT SELECT ON plans_in_force TO crm_manager;
GRANT SELECT ON plans_in_force TO crm_rep;
GRANT SELECT ON plans_in_force TO crm_system;
