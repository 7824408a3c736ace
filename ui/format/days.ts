import dayjs from 'dayjs';

import { days } from '../text/days';
import { formatDate } from './details';

export function isSameDay(firstTime: number, secondTime: number): boolean {
  return dayjs(firstTime).isSame(secondTime, 'day');
}

export function formatDay(time: number, usage: keyof typeof days): string {
  const today = dayjs();
  if (today.isSame(time, 'day')) return days[usage].today;
  if (today.subtract(1, 'day').isSame(time, 'day')) return days[usage].yesterday;
  return formatDate(time);
}

export function formatTimeOfDay(time: number): string {
  return dayjs(time).format('HH:mm');
}
