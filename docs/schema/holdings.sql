-- Written by `npm run schema`. Change it with a migration.

CREATE TABLE holdings (
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  rep_id uuid NOT NULL,
  territory_id uuid NOT NULL,
  from_date date NOT NULL,
  to_date date NOT NULL DEFAULT 'infinity'::date,
  ended_at timestamp with time zone,
  CONSTRAINT holdings_pkey PRIMARY KEY (id),
  CONSTRAINT holdings_rep_id_fkey FOREIGN KEY (rep_id) REFERENCES users(id),
  CONSTRAINT holdings_territory_id_fkey FOREIGN KEY (territory_id) REFERENCES territories(id)
);

CREATE INDEX holdings_rep_id_idx ON holdings USING btree (rep_id);
CREATE INDEX holdings_territory_id_idx ON holdings USING btree (territory_id);

CREATE TRIGGER mark_sales AFTER INSERT OR UPDATE OF from_date, to_date ON holdings FOR EACH ROW EXECUTE FUNCTION mark_after_holding();

GRANT DELETE, INSERT, SELECT, UPDATE ON holdings TO crm_admin;
GRANT SELECT ON holdings TO crm_manager;
GRANT SELECT ON holdings TO crm_rep;
GRANT DELETE, INSERT, SELECT, UPDATE ON holdings TO crm_system;

ALTER TABLE holdings ENABLE ROW LEVEL SECURITY;
ALTER TABLE holdings FORCE ROW LEVEL SECURITY;

CREATE POLICY admin ON holdings FOR ALL TO crm_admin
  USING ((( SELECT my_id() AS my_id) IS NOT NULL));
CREATE POLICY field ON holdings FOR SELECT TO crm_manager, crm_rep
  USING ((rep_id = ANY (( SELECT my_reps() AS my_reps)::uuid[])));
CREATE POLICY system ON holdings FOR ALL TO crm_system
  USING ((( SELECT NULLIF((CURRENT_USER = 'crm_system'::name), false) AS "nullif") IS NOT NULL));
