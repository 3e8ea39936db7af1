-- Written by `npm run schema`. Change it with a migration.

CREATE DOMAIN year_month AS text COLLATE "C" CHECK (VALUE ~ '^\d{4}-(0[1-9]|1[0-2])$'::text);
