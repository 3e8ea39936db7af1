// Whether a row is older than the months that a pull brings. Its absence then does not mean that it was lost.
export function isAgedOut(
  { date, to, month, recordedAt, closedAt },
  firstDate,
) {
  const period = month ? `${month}-01` : (to ?? date);
  return period < firstDate && !((recordedAt ?? closedAt) >= firstDate);
}
