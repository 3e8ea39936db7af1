-- Written by `npm run schema`. Change it with a migration.

CREATE VIEW counted_sales WITH (security_invoker=true) AS
 SELECT id,
    rep_id,
    source,
    kind,
    month,
    product_id,
    from_outlet_id,
    to_outlet_id,
    from_name,
    to_name,
    territory_id,
    qty,
    value,
    deleted,
    tx,
    updated_at,
    rev,
    digests,
    edit_key,
    value_typed,
    replaced
   FROM sales s
  WHERE NOT deleted AND NOT replaced AND NOT (EXISTS ( SELECT
           FROM sales u
          WHERE s.source = 'rep'::text AND u.source = 'upload'::text AND NOT u.deleted AND u.rep_id = s.rep_id AND u.month::text = s.month::text AND u.kind = s.kind AND u.product_id = s.product_id));

GRANT SELECT ON counted_sales TO crm_admin;
GRANT SELECT ON counted_sales TO crm_manager;
GRANT SELECT ON counted_sales TO crm_rep;
GRANT SELECT ON counted_sales TO crm_system;
