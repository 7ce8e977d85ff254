import {
  type DailyReadWeek,
  dailyReadWeekSchema,
  type WeeksResponse,
  weeksResponseSchema,
} from '@mynah/shared';
import type { ApiClient } from './apiClient';

/** Fetches the latest week that has started by `date`. Rejects with `not_found` if there is none. */
export function fetchWeek(api: ApiClient, date: string): Promise<DailyReadWeek> {
  return api.request({ url: '/daily-read/current', params: { date }, schema: dailyReadWeekSchema });
}

export function fetchWeeks(api: ApiClient, date: string): Promise<WeeksResponse> {
  return api.request({ url: '/daily-read/weeks', params: { date }, schema: weeksResponseSchema });
}
