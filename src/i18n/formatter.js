import { foldDigits } from '../analysis/foldText';
import { usesLatinScript } from '../constants/languages';
import { getRelativeDay } from '../utils/dates';

const DAY_AND_MONTH = { day: 'numeric', month: 'long' };
const FULL_DATE = { ...DAY_AND_MONTH, year: 'numeric' };
const FORMATTED_NUMBER = /\p{Nd}+([.,\s]\p{Nd}+)*/u;

// Constructing an Intl format takes milliseconds on a phone.
const formatCache = new Map();

function getFormat(Format, localeTag, options) {
  const key = `${localeTag}${JSON.stringify(options)}`;
  if (!formatCache.has(key)) {
    formatCache.set(key, new Format(localeTag, options));
  }
  return formatCache.get(key);
}

/** Keeps every printed decimal, so that a currency's usual precision never rounds an amount. */
function getFractionOptions(total, optionsForWholeAmount) {
  const [, fraction = ''] = total.split('.');
  return Number(fraction) > 0
    ? {
        minimumFractionDigits: Math.max(2, fraction.length),
        maximumFractionDigits: Math.max(2, fraction.length),
      }
    : optionsForWholeAmount;
}

/** Bundles the catalogue of `lang` (as `t`) with its number and date formats. */
export function createFormatter({ t, lang, region, uses24HourClock }) {
  // In other scripts a region can switch the digits (ur-IN), which would then differ from the dates'.
  const numberLocale =
    region && usesLatinScript(lang) ? `${lang}-${region}` : lang;
  // English dates read "5 March 2027" in every region.
  const dateLocale = lang === 'en' ? 'en-GB' : lang;
  // A 12-hour clock prints "am" and "pm" in Latin letters in other scripts too.
  const hourCycle = usesLatinScript(lang) && !uses24HourClock ? 'h12' : 'h23';

  const formatNumber = (value, options) =>
    getFormat(Intl.NumberFormat, numberLocale, options).format(value);
  const formatDate = (date, options) =>
    getFormat(Intl.DateTimeFormat, dateLocale, options).format(date);

  /** Has the currency's name, ASCII digits and no grouping, since voices misread other forms. */
  function formatSpokenAmount({ total, currency }) {
    const options = {
      useGrouping: false,
      ...getFractionOptions(total, {
        minimumFractionDigits: 0,
        maximumFractionDigits: 0,
      }),
    };
    const number = foldDigits(formatNumber(Number(total), options));
    if (!currency) {
      return number;
    }
    // Only the name is taken from this format: Android puts it before the number. The format has no
    // region, since ICU garbles some: in en-DE, 158 CLP becomes "CLP 15 Chilean pesos8".
    const currencyName = getFormat(Intl.NumberFormat, lang, {
      ...options,
      style: 'currency',
      currency,
      currencyDisplay: 'name',
    })
      .format(Number(total))
      .replace(FORMATTED_NUMBER, '')
      .trim();
    return `${number} ${currencyName}`;
  }

  /** "9 January", with the year unless it is the current one. */
  function formatDay(isoDateTime) {
    const date = new Date(isoDateTime);
    return formatDate(
      date,
      date.getFullYear() === new Date().getFullYear()
        ? DAY_AND_MONTH
        : FULL_DATE,
    );
  }

  /** "Today, 9:41". */
  function formatDayAndTime(isoDateTime) {
    const date = new Date(isoDateTime);
    const relativeDay = getRelativeDay(date);
    return t('dates.dayAndTime', {
      day:
        relativeDay === 'earlier'
          ? formatDay(isoDateTime)
          : t(`dates.${relativeDay}`),
      time: formatDate(date, {
        hour: 'numeric',
        minute: '2-digit',
        hourCycle,
      }),
    });
  }

  return {
    t,
    lang,
    formatAmount: ({ total, currency }) =>
      formatNumber(Number(total), {
        ...(currency
          ? { style: 'currency', currency }
          : { minimumFractionDigits: 2 }),
        ...getFractionOptions(total, {}),
      }),
    formatSpokenAmount,
    /** Takes YYYY-MM-DD, and never shifts with the time zone. */
    formatCalendarDate: isoDate =>
      formatDate(new Date(`${isoDate}T12:00:00Z`), {
        ...FULL_DATE,
        timeZone: 'UTC',
      }),
    formatDay,
    formatDayAndTime,
    formatLanguage: languageCode => t(`languages.${languageCode}`),
    formatPercent: fraction => formatNumber(fraction, { style: 'percent' }),
    formatRate: rate => `${formatNumber(rate, { minimumFractionDigits: 1 })}×`,
    formatRegion: regionCode => t(regionCode, { ns: 'regions' }),
  };
}
