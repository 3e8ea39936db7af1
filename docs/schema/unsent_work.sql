-- Written by `npm run schema`. Change it with a migration.

CREATE TABLE unsent_work (
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  rep_id uuid NOT NULL,
  device_id text NOT NULL,
  left_at timestamp with time zone,
  received_at timestamp with time zone NOT NULL DEFAULT app_now(),
  lists text NOT NULL,
  record_count integer NOT NULL,
  state text NOT NULL DEFAULT 'waiting'::text,
  outcome text,
  comment text,
  decided_at timestamp with time zone,
  decided_by uuid,
  superseded boolean NOT NULL DEFAULT false,
  CONSTRAINT unsent_work_pkey PRIMARY KEY (id),
  CONSTRAINT unsent_work_check CHECK (decided_by <> rep_id),
  CONSTRAINT unsent_work_decided_by_fkey FOREIGN KEY (decided_by) REFERENCES users(id),
  CONSTRAINT unsent_work_rep_id_fkey FOREIGN KEY (rep_id) REFERENCES users(id),
  CONSTRAINT unsent_work_state_check CHECK (state = ANY (ARRAY['waiting'::text, 'accepted'::text, 'discarded'::text, 'returned'::text]))
);

CREATE UNIQUE INDEX unsent_work_once ON unsent_work USING btree (rep_id, device_id) WHERE NOT superseded;

GRANT SELECT, UPDATE ON unsent_work TO crm_admin;
GRANT SELECT ON unsent_work TO crm_manager;
GRANT SELECT ON unsent_work TO crm_rep;
GRANT DELETE, INSERT, SELECT, UPDATE ON unsent_work TO crm_system;

ALTER TABLE unsent_work ENABLE ROW LEVEL SECURITY;
ALTER TABLE unsent_work FORCE ROW LEVEL SECURITY;

CREATE POLICY admin ON unsent_work FOR ALL TO crm_admin
  USING ((( SELECT my_id() AS my_id) IS NOT NULL));
CREATE POLICY field ON unsent_work FOR SELECT TO crm_manager, crm_rep
  USING (false);
CREATE POLICY system ON unsent_work FOR ALL TO crm_system
  USING ((( SELECT NULLIF((CURRENT_USER = 'crm_system'::name), false) AS "nullif") IS NOT NULL));
