-- Written by `npm run schema`. Change it with a migration.

CREATE TABLE dispatches (
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  rep_id uuid NOT NULL,
  date date NOT NULL,
  product_id uuid NOT NULL,
  reference text NOT NULL DEFAULT ''::text,
  qty integer NOT NULL,
  deleted boolean NOT NULL DEFAULT false,
  tx xid8 NOT NULL DEFAULT pg_current_xact_id(),
  updated_at timestamp with time zone NOT NULL DEFAULT app_now(),
  kind text NOT NULL DEFAULT 'dispatch'::text,
  move_id uuid,
  CONSTRAINT dispatches_pkey PRIMARY KEY (id),
  CONSTRAINT dispatches_check CHECK ((kind = 'dispatch'::text) = (move_id IS NULL)),
  CONSTRAINT dispatches_kind_check CHECK (kind = ANY (ARRAY['dispatch'::text, 'return'::text, 'handover'::text])),
  CONSTRAINT dispatches_product_id_fkey FOREIGN KEY (product_id) REFERENCES products(id),
  CONSTRAINT dispatches_rep_id_fkey FOREIGN KEY (rep_id) REFERENCES users(id)
);

CREATE INDEX dispatches_date_idx ON dispatches USING btree (date);
CREATE INDEX dispatches_rep_id_date_idx ON dispatches USING btree (rep_id, date);
CREATE UNIQUE INDEX dispatches_rep_id_date_product_id_reference_idx ON dispatches USING btree (rep_id, date, product_id, reference) WHERE kind = 'dispatch'::text;

CREATE TRIGGER stamp BEFORE UPDATE ON dispatches FOR EACH ROW EXECUTE FUNCTION stamp();

GRANT DELETE, INSERT, SELECT, UPDATE ON dispatches TO crm_admin;
GRANT SELECT ON dispatches TO crm_manager;
GRANT SELECT ON dispatches TO crm_rep;
GRANT DELETE, INSERT, SELECT, UPDATE ON dispatches TO crm_system;

ALTER TABLE dispatches ENABLE ROW LEVEL SECURITY;
ALTER TABLE dispatches FORCE ROW LEVEL SECURITY;

CREATE POLICY admin ON dispatches FOR ALL TO crm_admin
  USING ((( SELECT my_id() AS my_id) IS NOT NULL));
CREATE POLICY field ON dispatches FOR SELECT TO crm_manager, crm_rep
  USING ((rep_id = ANY (( SELECT my_reps() AS my_reps)::uuid[])));
CREATE POLICY system ON dispatches FOR ALL TO crm_system
  USING ((( SELECT NULLIF((CURRENT_USER = 'crm_system'::name), false) AS "nullif") IS NOT NULL));
