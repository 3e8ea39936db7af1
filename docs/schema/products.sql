-- Written by `npm run schema`. Change it with a migration.

CREATE TABLE products (
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  name text NOT NULL,
  code text,
  pack_size text NOT NULL DEFAULT ''::text,
  price numeric(12,2) NOT NULL,
  is_new boolean NOT NULL DEFAULT false,
  active boolean NOT NULL DEFAULT true,
  prices jsonb NOT NULL DEFAULT '[]'::jsonb,
  tx xid8 NOT NULL DEFAULT pg_current_xact_id(),
  updated_at timestamp with time zone NOT NULL DEFAULT app_now(),
  sample_limit integer,
  kind text NOT NULL DEFAULT 'product'::text,
  brand text,
  past_sample_rules jsonb NOT NULL DEFAULT '{}'::jsonb,
  CONSTRAINT products_pkey PRIMARY KEY (id),
  CONSTRAINT products_brand_check CHECK (brand <> ''::text),
  CONSTRAINT products_kind_check CHECK (kind = ANY (ARRAY['product'::text, 'gift'::text, 'literature'::text])),
  CONSTRAINT products_name_check CHECK (name <> ''::text),
  CONSTRAINT products_price_check CHECK (price >= 0::numeric),
  CONSTRAINT products_sample_limit_check CHECK (sample_limit >= 0)
);

CREATE UNIQUE INDEX products_code ON products USING btree (lower(code));
CREATE UNIQUE INDEX products_name ON products USING btree (lower(name), lower(pack_size)) WHERE code IS NULL;

CREATE TRIGGER keep_sample_rule BEFORE UPDATE ON products FOR EACH ROW WHEN (old.sample_limit IS DISTINCT FROM new.sample_limit OR old.kind <> new.kind) EXECUTE FUNCTION keep_sample_rule('kind');
CREATE TRIGGER record_price BEFORE INSERT OR UPDATE OF price ON products FOR EACH ROW EXECUTE FUNCTION record_price();
CREATE TRIGGER stamp BEFORE UPDATE ON products FOR EACH ROW EXECUTE FUNCTION stamp();

GRANT DELETE, INSERT, SELECT, UPDATE ON products TO crm_admin;
GRANT SELECT ON products TO crm_manager;
GRANT SELECT ON products TO crm_rep;
GRANT DELETE, INSERT, SELECT, UPDATE ON products TO crm_system;

ALTER TABLE products ENABLE ROW LEVEL SECURITY;
ALTER TABLE products FORCE ROW LEVEL SECURITY;

CREATE POLICY admin ON products FOR ALL TO crm_admin
  USING ((( SELECT my_id() AS my_id) IS NOT NULL));
CREATE POLICY field ON products FOR SELECT TO crm_manager, crm_rep
  USING ((( SELECT my_id() AS my_id) IS NOT NULL));
CREATE POLICY system ON products FOR ALL TO crm_system
  USING ((( SELECT NULLIF((CURRENT_USER = 'crm_system'::name), false) AS "nullif") IS NOT NULL));
