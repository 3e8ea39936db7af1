-- Written by `npm run schema`. Change it with a migration.

CREATE TABLE day_templates (
  id uuid NOT NULL,
  rep_id uuid NOT NULL,
  weekday integer NOT NULL,
  route_area_ids uuid[] NOT NULL,
  tx xid8 NOT NULL DEFAULT pg_current_xact_id(),
  updated_at timestamp with time zone NOT NULL DEFAULT app_now(),
  rev integer NOT NULL DEFAULT 1,
  digests text[] NOT NULL DEFAULT '{}'::text[],
  edit_key text,
  CONSTRAINT day_templates_pkey PRIMARY KEY (id),
  CONSTRAINT day_templates_rep_id_fkey FOREIGN KEY (rep_id) REFERENCES users(id),
  CONSTRAINT day_templates_rep_id_weekday_key UNIQUE (rep_id, weekday),
  CONSTRAINT day_templates_weekday_check CHECK (weekday >= 1 AND weekday <= 7)
);

CREATE TRIGGER revive_areas AFTER INSERT OR UPDATE OF route_area_ids ON day_templates FOR EACH ROW EXECUTE FUNCTION revive_used_areas();
CREATE TRIGGER stamp BEFORE UPDATE ON day_templates FOR EACH ROW EXECUTE FUNCTION stamp();

GRANT DELETE, INSERT, SELECT, UPDATE ON day_templates TO crm_admin;
GRANT SELECT ON day_templates TO crm_manager;
GRANT INSERT, SELECT, UPDATE ON day_templates TO crm_rep;
GRANT DELETE, INSERT, SELECT, UPDATE ON day_templates TO crm_system;

ALTER TABLE day_templates ENABLE ROW LEVEL SECURITY;
ALTER TABLE day_templates FORCE ROW LEVEL SECURITY;

CREATE POLICY admin ON day_templates FOR ALL TO crm_admin
  USING ((( SELECT my_id() AS my_id) IS NOT NULL));
CREATE POLICY field ON day_templates FOR SELECT TO crm_manager, crm_rep
  USING ((rep_id = ANY (( SELECT my_reps() AS my_reps)::uuid[])));
CREATE POLICY rep_adds ON day_templates FOR INSERT TO crm_rep
  WITH CHECK (((rep_id = ( SELECT my_id() AS my_id)) AND true));
CREATE POLICY rep_edits ON day_templates FOR UPDATE TO crm_rep
  USING (((rep_id = ( SELECT my_id() AS my_id)) AND true))
  WITH CHECK (((rep_id = ( SELECT my_id() AS my_id)) AND true));
CREATE POLICY system ON day_templates FOR ALL TO crm_system
  USING ((( SELECT NULLIF((CURRENT_USER = 'crm_system'::name), false) AS "nullif") IS NOT NULL));
