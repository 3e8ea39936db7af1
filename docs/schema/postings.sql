-- Written by `npm run schema`. Change it with a migration.

CREATE TABLE postings (
  user_id uuid NOT NULL,
  from_date date NOT NULL DEFAULT '-infinity'::date,
  to_date date NOT NULL DEFAULT 'infinity'::date,
  role text NOT NULL,
  manager_id uuid,
  active boolean NOT NULL DEFAULT true,
  ended_at timestamp with time zone,
  CONSTRAINT postings_pkey PRIMARY KEY (user_id, from_date),
  CONSTRAINT postings_check CHECK (from_date < to_date),
  CONSTRAINT postings_manager_id_fkey FOREIGN KEY (manager_id) REFERENCES users(id),
  CONSTRAINT postings_user_id_fkey FOREIGN KEY (user_id) REFERENCES users(id)
);

GRANT DELETE, INSERT, SELECT, UPDATE ON postings TO crm_admin;
GRANT SELECT ON postings TO crm_manager;
GRANT SELECT ON postings TO crm_rep;
GRANT DELETE, INSERT, SELECT, UPDATE ON postings TO crm_system;

ALTER TABLE postings ENABLE ROW LEVEL SECURITY;
ALTER TABLE postings FORCE ROW LEVEL SECURITY;

CREATE POLICY admin ON postings FOR ALL TO crm_admin
  USING ((( SELECT my_id() AS my_id) IS NOT NULL));
CREATE POLICY field ON postings FOR SELECT TO crm_manager, crm_rep
  USING ((user_id = ANY (( SELECT my_reps() AS my_reps)::uuid[])));
CREATE POLICY system ON postings FOR ALL TO crm_system
  USING ((( SELECT NULLIF((CURRENT_USER = 'crm_system'::name), false) AS "nullif") IS NOT NULL));
