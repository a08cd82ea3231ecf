/** 'YYYY-MM-DD'. It names a day, not an instant, so no time zone moves it. It sorts as text. */
export type CalendarDay = string;

const pad = (value: number, length: number) => String(value).padStart(length, '0');

/** The day that the device's own calendar shows at this instant. */
export const toCalendarDay = (date: Date): CalendarDay =>
  `${pad(date.getFullYear(), 4)}-${pad(date.getMonth() + 1, 2)}-${pad(date.getDate(), 2)}`;

/** Local noon of the day: some zones skip midnight when their clocks change. */
export const fromCalendarDay = (day: CalendarDay): Date => new Date(`${day}T12:00:00`);

export const firstOfMonth = (day: CalendarDay): CalendarDay => `${day.slice(0, 7)}-01`;

export const compareDays = (a: CalendarDay, b: CalendarDay): number =>
  Number(a > b) - Number(a < b);
