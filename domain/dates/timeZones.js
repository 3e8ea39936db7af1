import { rawTimeZones, timeZonesNames } from '@vvo/tzdb';

const LISTED = ['UTC', ...timeZonesNames];

function resolved(timeZone) {
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions()
      .timeZone;
  } catch {
    return undefined;
  }
}

// The present IANA name of the zone that Intl takes `name` for, or undefined.
// Intl itself still answers with old names such as Asia/Calcutta, which some databases have dropped.
export function zoneMeantBy(name) {
  const zone = name && resolved(name);
  if (!zone) return undefined;
  if (LISTED.includes(name)) return name;
  if (zone.startsWith('Etc/GMT')) return zone;
  return LISTED.find(listed => resolved(listed) === zone);
}

// The same for what a person gives. An abbreviation is no zone: IST is India, Ireland and Israel.
export const zoneNamed = name =>
  /\/|^UTC$/i.test(name) ? zoneMeantBy(name) : undefined;

export const localZone = () => zoneMeantBy(resolved()) ?? 'UTC';

// Every name that a zone has had, the present one first.
export const namesOfZone = zone => [...new Set([zone, resolved(zone)])];

// The choices for a picker, the `current` one first.
export function zoneOptions(current) {
  const groups = new Map(
    rawTimeZones.flatMap(group => group.group.map(name => [name, group])),
  );
  const names = [current, ...LISTED.filter(name => name !== current)];
  return names.map(name => {
    const group = groups.get(name);
    const cities = group?.name === name ? group.mainCities : [];
    return {
      value: name,
      label: name.replace(/_/g, ' '),
      detail:
        group &&
        [group.countryName, group.alternativeName, cities.join(', ')]
          .filter(Boolean)
          .join(' · '),
    };
  });
}
