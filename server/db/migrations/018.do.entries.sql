-- A value that the rep typed stays when the units are corrected. Null on uploads and on older entries.
alter table sales add value_typed boolean;

-- A rep who has been transferred pulls afresh, which brings the areas of their former territories.
set local role crm_system;
update users set scope_version = scope_version + 1
where id in (select rep_id from holdings where ended_at is not null);
set local role none;
