-- Written by `npm run schema`. Change it with a migration.

CREATE TABLE targets (
  rep_id uuid,
  month year_month NOT NULL,
  product_id uuid NOT NULL,
  qty integer NOT NULL,
  value numeric(18,2) NOT NULL,
  deleted boolean NOT NULL DEFAULT false,
  tx xid8 NOT NULL DEFAULT pg_current_xact_id(),
  updated_at timestamp with time zone NOT NULL DEFAULT app_now(),
  territory_id uuid,
  CONSTRAINT targets_key UNIQUE NULLS NOT DISTINCT (rep_id, month, product_id, territory_id),
  CONSTRAINT targets_owner_check CHECK (rep_id IS NOT NULL OR territory_id IS NOT NULL),
  CONSTRAINT targets_product_id_fkey FOREIGN KEY (product_id) REFERENCES products(id),
  CONSTRAINT targets_qty_check CHECK (qty >= 0),
  CONSTRAINT targets_rep_id_fkey FOREIGN KEY (rep_id) REFERENCES users(id),
  CONSTRAINT targets_territory_id_fkey FOREIGN KEY (territory_id) REFERENCES territories(id) ON DELETE CASCADE,
  CONSTRAINT targets_value_check CHECK (value >= 0::numeric)
);

CREATE INDEX targets_month_idx ON targets USING btree (month);
CREATE UNIQUE INDEX targets_of_territory ON targets USING btree (territory_id, month, product_id) WHERE territory_id IS NOT NULL;
CREATE INDEX targets_vacant ON targets USING btree (territory_id) WHERE rep_id IS NULL AND NOT deleted;

CREATE TRIGGER record_added AFTER INSERT ON targets REFERENCING NEW TABLE AS new_rows FOR EACH STATEMENT EXECUTE FUNCTION record_target_changes();
CREATE TRIGGER record_changed AFTER UPDATE ON targets REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows FOR EACH STATEMENT EXECUTE FUNCTION record_target_changes();
CREATE TRIGGER stamp BEFORE UPDATE ON targets FOR EACH ROW EXECUTE FUNCTION stamp();

GRANT INSERT, SELECT, UPDATE ON targets TO crm_admin;
GRANT SELECT ON targets TO crm_manager;
GRANT SELECT ON targets TO crm_rep;
GRANT DELETE, INSERT, SELECT, UPDATE ON targets TO crm_system;

ALTER TABLE targets ENABLE ROW LEVEL SECURITY;
ALTER TABLE targets FORCE ROW LEVEL SECURITY;

CREATE POLICY admin ON targets FOR ALL TO crm_admin
  USING ((( SELECT my_id() AS my_id) IS NOT NULL));
CREATE POLICY field ON targets FOR SELECT TO crm_manager, crm_rep
  USING ((rep_id = ANY (( SELECT my_reps() AS my_reps)::uuid[])));
CREATE POLICY system ON targets FOR ALL TO crm_system
  USING ((( SELECT NULLIF((CURRENT_USER = 'crm_system'::name), false) AS "nullif") IS NOT NULL));
CREATE POLICY vacant ON targets FOR SELECT TO crm_manager
  USING (((rep_id IS NULL) AND (territory_id = ANY (ARRAY( SELECT vacancies.id
   FROM vacancies(app_today()) vacancies(id, name, team_id))))));
