-- When a backup was last restored, and when that backup had been taken.
alter table installation add restored_at timestamptz, add restored_to timestamptz;
