alter table products add brand text check (brand <> '');

-- The kind of sales that targets are measured on.
alter table settings add target_basis text not null default 'secondary'
  check (target_basis in ('primary', 'secondary'));
