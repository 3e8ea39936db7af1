-- What admins have said of a file's columns and values. `headings` is a digest of the file's headings.
create table upload_mappings (
  entity text not null,
  headings text not null,
  columns jsonb not null,
  answers jsonb not null,
  used_at timestamptz not null default clock_timestamp(),
  primary key (entity, headings)
);
call share('upload_mappings', null);
