-- Written by `npm run schema`. Change it with a migration.

CREATE TABLE sales (
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  rep_id uuid,
  source text NOT NULL,
  kind text NOT NULL,
  month year_month NOT NULL,
  product_id uuid NOT NULL,
  from_outlet_id uuid,
  to_outlet_id uuid,
  from_name text,
  to_name text,
  territory_id uuid,
  qty integer NOT NULL,
  value numeric(18,2) NOT NULL,
  deleted boolean NOT NULL DEFAULT false,
  tx xid8 NOT NULL DEFAULT pg_current_xact_id(),
  updated_at timestamp with time zone NOT NULL DEFAULT app_now(),
  rev integer NOT NULL DEFAULT 1,
  digests text[] NOT NULL DEFAULT '{}'::text[],
  edit_key text,
  value_typed boolean,
  replaced boolean NOT NULL DEFAULT false,
  CONSTRAINT sales_pkey PRIMARY KEY (id),
  CONSTRAINT sales_from_outlet_id_fkey FOREIGN KEY (from_outlet_id) REFERENCES outlets(id),
  CONSTRAINT sales_kind_check CHECK (kind = ANY (ARRAY['primary'::text, 'secondary'::text])),
  CONSTRAINT sales_owner_check CHECK (rep_id IS NOT NULL OR source = 'upload'::text AND territory_id IS NOT NULL),
  CONSTRAINT sales_product_id_fkey FOREIGN KEY (product_id) REFERENCES products(id),
  CONSTRAINT sales_rep_id_fkey FOREIGN KEY (rep_id) REFERENCES users(id),
  CONSTRAINT sales_source_check CHECK (source = ANY (ARRAY['rep'::text, 'upload'::text])),
  CONSTRAINT sales_territory_id_fkey FOREIGN KEY (territory_id) REFERENCES territories(id),
  CONSTRAINT sales_to_outlet_id_fkey FOREIGN KEY (to_outlet_id) REFERENCES outlets(id)
);

CREATE INDEX sales_from_outlet_id_idx ON sales USING btree (from_outlet_id) WHERE from_outlet_id IS NOT NULL;
CREATE UNIQUE INDEX sales_key ON sales USING btree (rep_id, month, kind, product_id, source, from_outlet_id, to_outlet_id) NULLS NOT DISTINCT WHERE NOT deleted;
CREATE INDEX sales_month_idx ON sales USING btree (month);
CREATE INDEX sales_rep_id_tx_idx ON sales USING btree (rep_id, tx);
CREATE INDEX sales_to_outlet_id_idx ON sales USING btree (to_outlet_id) WHERE to_outlet_id IS NOT NULL;
CREATE INDEX sales_uploaded ON sales USING btree (rep_id, month, kind, product_id) WHERE source = 'upload'::text AND NOT deleted;
CREATE INDEX sales_vacant ON sales USING btree (territory_id) WHERE rep_id IS NULL AND NOT deleted;

CREATE TRIGGER mark_added AFTER INSERT ON sales REFERENCING NEW TABLE AS new_rows FOR EACH STATEMENT EXECUTE FUNCTION mark_after_sales();
CREATE TRIGGER mark_changed AFTER UPDATE ON sales REFERENCING NEW TABLE AS new_rows FOR EACH STATEMENT EXECUTE FUNCTION mark_after_sales();
CREATE TRIGGER stamp BEFORE UPDATE ON sales FOR EACH ROW EXECUTE FUNCTION stamp();

GRANT DELETE, INSERT, SELECT, UPDATE ON sales TO crm_admin;
GRANT SELECT ON sales TO crm_manager;
GRANT INSERT, SELECT, UPDATE ON sales TO crm_rep;
GRANT DELETE, INSERT, SELECT, UPDATE ON sales TO crm_system;

ALTER TABLE sales ENABLE ROW LEVEL SECURITY;
ALTER TABLE sales FORCE ROW LEVEL SECURITY;

CREATE POLICY admin ON sales FOR ALL TO crm_admin
  USING ((( SELECT my_id() AS my_id) IS NOT NULL));
CREATE POLICY field ON sales FOR SELECT TO crm_manager, crm_rep
  USING ((rep_id = ANY (( SELECT my_reps() AS my_reps)::uuid[])));
CREATE POLICY rep_adds ON sales FOR INSERT TO crm_rep
  WITH CHECK (((rep_id = ( SELECT my_id() AS my_id)) AND (source = 'rep'::text)));
CREATE POLICY rep_edits ON sales FOR UPDATE TO crm_rep
  USING (((rep_id = ( SELECT my_id() AS my_id)) AND (source = 'rep'::text)))
  WITH CHECK (((rep_id = ( SELECT my_id() AS my_id)) AND (source = 'rep'::text)));
CREATE POLICY system ON sales FOR ALL TO crm_system
  USING ((( SELECT NULLIF((CURRENT_USER = 'crm_system'::name), false) AS "nullif") IS NOT NULL));
CREATE POLICY vacant ON sales FOR SELECT TO crm_manager
  USING (((rep_id IS NULL) AND (territory_id = ANY (ARRAY( SELECT vacancies.id
   FROM vacancies(app_today()) vacancies(id, name, team_id))))));
