import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range.js';

const MAX_MATCH_COUNT = 30;

/** Drops case, accents and separators. */
function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

const listCountryZones = (country: string): string[] => moment.tz.zonesForCountry(country) ?? [];

/** "Buenos Aires" for America/Argentina/Buenos_Aires. */
export function getZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

export function formatZoneOffset(timeZone: string): string | undefined {
  return moment.tz.zone(timeZone) ? moment.tz(timeZone).format('[UTC]Z') : undefined;
}

/** The known zones among `preferredZones`, followed by those of `region`. */
export function suggestTimeZones(preferredZones: (string | undefined)[], region = ''): string[] {
  const knownZones = preferredZones.filter((zone): zone is string => !!moment.tz.zone(zone ?? ''));
  return [...new Set([...knownZones, ...listCountryZones(region)])];
}

/** The zones whose name contains `query`; cities that start with it come first. */
export function searchTimeZones(query: string): string[] {
  const text = normalizeSearchText(query);
  const getRank = (zone: string) =>
    normalizeSearchText(getZoneCity(zone)).startsWith(text) ? 0 : 1;
  return [...new Set(['UTC', ...moment.tz.countries().flatMap(listCountryZones)])]
    .filter((zone) => normalizeSearchText(zone).includes(text))
    .sort((left, right) => getRank(left) - getRank(right) || (left < right ? -1 : 1))
    .slice(0, MAX_MATCH_COUNT);
}
