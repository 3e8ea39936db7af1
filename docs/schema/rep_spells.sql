-- Written by `npm run schema`. Change it with a migration.

CREATE VIEW rep_spells WITH (security_invoker=true) AS
 SELECT p.user_id AS rep_id,
    p.manager_id,
    GREATEST(p.from_date, users.joined_on) AS from_date,
    p.to_date,
    p.ended_at
   FROM postings p
     JOIN users ON users.id = p.user_id
  WHERE p.role = 'rep'::text AND p.active AND users.joined_on < p.to_date;

GRANT SELECT ON rep_spells TO crm_admin;
GRANT SELECT ON rep_spells TO crm_manager;
GRANT SELECT ON rep_spells TO crm_rep;
GRANT SELECT ON rep_spells TO crm_system;
