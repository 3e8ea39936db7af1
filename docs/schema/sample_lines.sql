-- Written by `npm run schema`. Change it with a migration.

CREATE VIEW sample_lines WITH (security_invoker=true) AS
 SELECT c.rep_id,
    c.date,
    (line.value ->> 'productId'::text)::uuid AS product_id,
    (line.value -> 'qty'::text)::integer AS qty
   FROM calls c,
    LATERAL jsonb_array_elements(c.samples) line(value)
  WHERE NOT c.deleted;

GRANT SELECT ON sample_lines TO crm_admin;
GRANT SELECT ON sample_lines TO crm_manager;
GRANT SELECT ON sample_lines TO crm_rep;
GRANT SELECT ON sample_lines TO crm_system;
