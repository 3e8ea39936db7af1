// Money travels as a decimal with two places, and is worked on as whole minor units.
export const toMinor = amount => Math.round(amount * 100);
export const fromMinor = minor => minor / 100;

export const sumMoney = amounts =>
  fromMinor(amounts.reduce((sum, amount) => sum + toMinor(amount), 0));

export const lineValue = (qty, price) => fromMinor(qty * toMinor(price));

// Distances have two places too. Rounded half up, once.
export const travelAmount = (km, ratePerKm) =>
  fromMinor(Math.floor((toMinor(km) * toMinor(ratePerKm) + 50) / 100));

// part / whole x scale, rounded half away from zero as SQL's round() does; null when whole is zero.
function quotient(part, whole, scale, places) {
  if (!whole) return null;
  const unit = 10 ** places;
  const exact = (toMinor(part) * scale * unit) / toMinor(whole);
  return (Math.sign(exact) * Math.round(Math.abs(exact))) / unit + 0;
}

export const percent = (part, whole) => quotient(part, whole, 100, 1);
export const average = (total, count) => quotient(total, count, 1, 2);
