/** Countries and languages arrive as codes, names and tags ("FR", "France", "en:france"). They are stored as ISO codes. */

const NAME_LOCALES = ['en', 'fr', 'de', 'es', 'it', 'pt', 'nl', 'pl', 'sv'];

/** English names in use that differ from the runtime's. */
const COUNTRY_ALIASES = {
  usa: 'US',
  'united-states-of-america': 'US',
  'great-britain': 'GB',
  'czech-republic': 'CZ',
  turkey: 'TR',
  'hong-kong': 'HK',
  macau: 'MO',
  myanmar: 'MM',
  'democratic-republic-of-the-congo': 'CD',
};

function slug(name: string): string {
  const words = name
    .normalize('NFD')
    .toLowerCase()
    .replace(/^\s*[a-z]{2}:|\p{M}/gu, '')
    .replace(/&/g, 'and');
  return words.match(/[\p{L}\d]+/gu)?.join('-') ?? '';
}

function codesByName(type: 'region' | 'language'): Map<string, string> {
  const letters = [...'abcdefghijklmnopqrstuvwxyz'];
  const pairs = letters.flatMap((first) => letters.map((second) => first + second));
  const codes = new Map<string, string>();

  for (const locale of NAME_LOCALES) {
    const names = new Intl.DisplayNames(locale, { type, fallback: 'none' });
    for (const pair of pairs) {
      // Intl.Locale replaces a retired code, such as UK, with the present one.
      const code = type === 'region' ? new Intl.Locale(`und-${pair}`).region : new Intl.Locale(pair).language;
      const name = code && names.of(code);
      if (!name) continue;
      codes.set(pair, code);
      if (!codes.has(slug(name))) codes.set(slug(name), code);
    }
  }
  return codes;
}

let countries: Map<string, string> | undefined;
let languages: Map<string, string> | undefined;

/** ISO 3166-1 alpha-2. A name that is not known is kept as a slug, so a pack can still ask for it. */
export function countryCode(name: string): string {
  countries ??= new Map([...codesByName('region'), ...Object.entries(COUNTRY_ALIASES)]);
  const key = slug(name);
  return countries.get(key) ?? key;
}

/** ISO 639-1, from a code, a tag such as `pt-BR`, or a name. */
export function languageCode(name: string): string | undefined {
  if (name === '') return undefined;
  if (/^[a-z]{2}(?:$|[-_])/i.test(name)) return name.slice(0, 2).toLowerCase();
  languages ??= codesByName('language');
  return languages.get(slug(name));
}
