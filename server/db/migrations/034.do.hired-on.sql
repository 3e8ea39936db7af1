-- The joining date of someone who was with the company before their reports became due, on joined_on.
alter table users add hired_on date;
