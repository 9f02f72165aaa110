/** Chromium lists these zones by former names, such as `Asia/Calcutta`, which nobody searches for. */
const renamedTimeZones = `Africa/Asmara America/Argentina/Buenos_Aires America/Argentina/Catamarca
  America/Argentina/Cordoba America/Argentina/Jujuy America/Argentina/Mendoza America/Atikokan
  America/Indiana/Indianapolis America/Kentucky/Louisville America/Nuuk Asia/Ho_Chi_Minh Asia/Kathmandu
  Asia/Kolkata Asia/Yangon Atlantic/Faroe Europe/Kyiv Pacific/Chuuk Pacific/Kanton
  Pacific/Pohnpei`.split(/\s+/);

function resolveTimeZone(timeZone?: string): string {
  return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
}

const currentNames = new Map(renamedTimeZones.map((name) => [resolveTimeZone(name), name]));
const getCurrentName = (name: string): string => currentNames.get(name) ?? name;

export const BROWSER_TIME_ZONE = getCurrentName(resolveTimeZone());
export const timeZoneNames = [
  ...new Set(['UTC', ...Intl.supportedValuesOf('timeZone').map(getCurrentName)]),
].sort();
export const currencyCodes = Intl.supportedValuesOf('currency');

const currencyNames = new Intl.DisplayNames('en', { type: 'currency' });

export function describeCurrency(code: string): string {
  return `${code} · ${currencyNames.of(code)}`;
}
