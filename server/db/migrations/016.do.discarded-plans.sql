-- A rep may also discard a plan that was rejected, which keeps its state.
alter policy rep_adds on tour_plans with check (
  rep_id = (select my_id()) and (state in ('draft', 'submitted') or (deleted and state = 'rejected')));
alter policy rep_edits on tour_plans with check (
  rep_id = (select my_id()) and (state in ('draft', 'submitted') or (deleted and state = 'rejected')));
