import dayjs from 'dayjs';
import localizedFormat from 'dayjs/plugin/localizedFormat';

dayjs.extend(localizedFormat);

/** The time for today, and the date for any other day. */
export function shortMoment(iso: string, language: string): string {
  const moment = dayjs(iso).locale(language);
  return moment.format(moment.isSame(dayjs(), 'day') ? 'LT' : 'll');
}

export function fullMoment(iso: string, language: string): string {
  return dayjs(iso).locale(language).format('ll · LT');
}
