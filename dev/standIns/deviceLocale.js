export function getBrowserLocale() {
  // Chromium on Linux can report a POSIX modifier, as in "en-US@posix", which Intl rejects.
  const locales = navigator.languages.map(
    tag => new Intl.Locale(tag.split('@')[0]),
  );
  const timeFormat = new Intl.DateTimeFormat(locales[0], { hour: 'numeric' });
  return {
    langs: [...new Set(locales.map(locale => locale.language))],
    region: locales[0].region ?? null,
    uses24HourClock: !timeFormat.resolvedOptions().hour12,
  };
}
