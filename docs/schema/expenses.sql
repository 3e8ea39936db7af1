-- Written by `npm run schema`. Change it with a migration.

CREATE TABLE expenses (
  id uuid NOT NULL,
  rep_id uuid NOT NULL,
  date date NOT NULL,
  month year_month NOT NULL,
  kind text NOT NULL,
  amount numeric(14,2) NOT NULL,
  note text NOT NULL DEFAULT ''::text,
  deleted boolean NOT NULL DEFAULT false,
  tx xid8 NOT NULL DEFAULT pg_current_xact_id(),
  updated_at timestamp with time zone NOT NULL DEFAULT app_now(),
  rev integer NOT NULL DEFAULT 1,
  digests text[] NOT NULL DEFAULT '{}'::text[],
  edit_key text,
  CONSTRAINT expenses_pkey PRIMARY KEY (id),
  CONSTRAINT expenses_check CHECK (amount >= 0::numeric OR kind = 'adjustment'::text),
  CONSTRAINT expenses_kind_check CHECK (kind = ANY (ARRAY['DA'::text, 'travel'::text, 'other'::text, 'adjustment'::text])),
  CONSTRAINT expenses_rep_id_fkey FOREIGN KEY (rep_id) REFERENCES users(id)
);

CREATE INDEX expenses_month_idx ON expenses USING btree (month);
CREATE UNIQUE INDEX expenses_once_a_day ON expenses USING btree (rep_id, date, kind, month) WHERE kind <> 'other'::text;
CREATE INDEX expenses_rep_id_month_idx ON expenses USING btree (rep_id, month);

CREATE TRIGGER stamp BEFORE UPDATE ON expenses FOR EACH ROW EXECUTE FUNCTION stamp();

GRANT DELETE, INSERT, SELECT, UPDATE ON expenses TO crm_admin;
GRANT SELECT ON expenses TO crm_manager;
GRANT INSERT, SELECT, UPDATE ON expenses TO crm_rep;
GRANT DELETE, INSERT, SELECT, UPDATE ON expenses TO crm_system;

ALTER TABLE expenses ENABLE ROW LEVEL SECURITY;
ALTER TABLE expenses FORCE ROW LEVEL SECURITY;

CREATE POLICY admin ON expenses FOR ALL TO crm_admin
  USING ((( SELECT my_id() AS my_id) IS NOT NULL));
CREATE POLICY field ON expenses FOR SELECT TO crm_manager, crm_rep
  USING ((rep_id = ANY (( SELECT my_reps() AS my_reps)::uuid[])));
CREATE POLICY rep_adds ON expenses FOR INSERT TO crm_rep
  WITH CHECK (((rep_id = ( SELECT my_id() AS my_id)) AND (NOT (EXISTS ( SELECT
   FROM statements s
  WHERE ((s.rep_id = expenses.rep_id) AND ((s.month)::text = (expenses.month)::text) AND (s.state <> 'rejected'::text)))))));
CREATE POLICY rep_edits ON expenses FOR UPDATE TO crm_rep
  USING (((rep_id = ( SELECT my_id() AS my_id)) AND true))
  WITH CHECK (((rep_id = ( SELECT my_id() AS my_id)) AND (NOT (EXISTS ( SELECT
   FROM statements s
  WHERE ((s.rep_id = expenses.rep_id) AND ((s.month)::text = (expenses.month)::text) AND (s.state <> 'rejected'::text)))))));
CREATE POLICY system ON expenses FOR ALL TO crm_system
  USING ((( SELECT NULLIF((CURRENT_USER = 'crm_system'::name), false) AS "nullif") IS NOT NULL));
