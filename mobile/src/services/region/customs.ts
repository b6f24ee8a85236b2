// What is usual in each region, after Unicode's CLDR, for whatever the device does not say.
import type { Conventions } from '@symptom-diary/core/time';

const TWELVE_HOURS = `AE AG AL AR AS AU BB BD BH BM BN BO BS BT CA CL CO CR CU CY DJ DM DO DZ EC EG EH ER ET FJ FM GD GH GM GR
GT GU GY HK HN IN IQ JM JO KH KI KN KP KR KW KY LB LC LR LS LY MH MO MP MR MW MX MY NA NI NZ OM PA PE PG
PH PK PR PS PW PY QA SA SB SD SG SL SO SS SV SY SZ TC TD TN TO TT TW UM US UY VC VE VG VI VU WS YE ZM`;
/** With those that begin with the year, which also put the month before the day. */
const MONTH_FIRST = 'AS CA CN GU HU JP KP KR LT MH MN MP PH PR TW UM US VI';
const FROM_SUNDAY = `AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN JM JP KE KH KR LA MH MM
MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW`;
const FROM_SATURDAY = 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY';

export function customsOf(languageTag: string, region: string): Conventions {
  const isIn = (regions: string): boolean => regions.split(/\s/).includes(region);
  // Canada has two customs, and the language tells them apart.
  const isFrench = languageTag.startsWith('fr');
  return {
    hour12: isIn(TWELVE_HOURS) && !isFrench,
    monthFirst: isIn(MONTH_FIRST) && !isFrench,
    firstWeekday: isIn(FROM_SUNDAY) ? 7 : isIn(FROM_SATURDAY) ? 6 : 1,
  };
}
