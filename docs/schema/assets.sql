-- Written by `npm run schema`. Change it with a migration.

CREATE TABLE assets (
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  product_id uuid NOT NULL,
  kind text NOT NULL,
  name text NOT NULL,
  content_type text NOT NULL,
  size integer NOT NULL,
  created_at timestamp with time zone NOT NULL DEFAULT app_now(),
  deleted boolean NOT NULL DEFAULT false,
  tx xid8 NOT NULL DEFAULT pg_current_xact_id(),
  updated_at timestamp with time zone NOT NULL DEFAULT app_now(),
  CONSTRAINT assets_pkey PRIMARY KEY (id),
  CONSTRAINT assets_kind_check CHECK (kind = ANY (ARRAY['image'::text, 'video'::text, 'pdf'::text])),
  CONSTRAINT assets_product_id_fkey FOREIGN KEY (product_id) REFERENCES products(id)
);

CREATE TRIGGER stamp BEFORE UPDATE ON assets FOR EACH ROW EXECUTE FUNCTION stamp();

GRANT DELETE, INSERT, SELECT, UPDATE ON assets TO crm_admin;
GRANT SELECT ON assets TO crm_manager;
GRANT SELECT ON assets TO crm_rep;
GRANT DELETE, INSERT, SELECT, UPDATE ON assets TO crm_system;

ALTER TABLE assets ENABLE ROW LEVEL SECURITY;
ALTER TABLE assets FORCE ROW LEVEL SECURITY;

CREATE POLICY admin ON assets FOR ALL TO crm_admin
  USING ((( SELECT my_id() AS my_id) IS NOT NULL));
CREATE POLICY field ON assets FOR SELECT TO crm_manager, crm_rep
  USING ((( SELECT my_id() AS my_id) IS NOT NULL));
CREATE POLICY system ON assets FOR ALL TO crm_system
  USING ((( SELECT NULLIF((CURRENT_USER = 'crm_system'::name), false) AS "nullif") IS NOT NULL));
