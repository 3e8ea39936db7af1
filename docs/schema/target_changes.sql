-- Written by `npm run schema`. Change it with a migration.

CREATE TABLE target_changes (
  at timestamp with time zone NOT NULL,
  user_id uuid NOT NULL,
  rep_id uuid,
  product_id uuid NOT NULL,
  month year_month NOT NULL,
  old_qty integer,
  old_value numeric(18,2),
  new_qty integer,
  new_value numeric(18,2),
  territory_id uuid
);

CREATE INDEX target_changes_at_idx ON target_changes USING btree (at);
CREATE INDEX target_changes_rep_id_month_idx ON target_changes USING btree (rep_id, month);
CREATE INDEX target_changes_territory_id_month_idx ON target_changes USING btree (territory_id, month) WHERE territory_id IS NOT NULL;

GRANT SELECT ON target_changes TO crm_admin;
GRANT DELETE, INSERT, SELECT, UPDATE ON target_changes TO crm_system;

ALTER TABLE target_changes ENABLE ROW LEVEL SECURITY;
ALTER TABLE target_changes FORCE ROW LEVEL SECURITY;

CREATE POLICY admin ON target_changes FOR ALL TO crm_admin
  USING ((( SELECT my_id() AS my_id) IS NOT NULL));
CREATE POLICY system ON target_changes FOR ALL TO crm_system
  USING ((( SELECT NULLIF((CURRENT_USER = 'crm_system'::name), false) AS "nullif") IS NOT NULL));
