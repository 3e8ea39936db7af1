// A pull no longer brings these, so their absence says nothing.
export function isAgedOut(
  { date, to, month, recordedAt, closedAt },
  firstDate,
) {
  const period = month ? `${month}-01` : (to ?? date);
  return period < firstDate && !((recordedAt ?? closedAt) >= firstDate);
}
