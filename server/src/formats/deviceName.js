import Bowser from 'bowser';

// The phone app's requests carry the name of the system's HTTP library.
const APPS = { okhttp: 'Turna · Android', CFNetwork: 'Turna · iOS' };

/** "Chrome · Windows", or null. Only names from a fixed list come out, never the caller's own text. */
export function deviceNameOf(userAgent) {
  if (!userAgent) return null;
  const library = Object.keys(APPS).find((name) => userAgent.includes(name));
  if (library) return APPS[library];
  const { browser, os } = Bowser.parse(userAgent.slice(0, 300));
  const known = Object.values(Bowser.BROWSER_MAP).includes(browser.name);
  return [known && browser.name, os.name].filter(Boolean).join(' · ') || null;
}
