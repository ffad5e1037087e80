export const CALENDAR_TYPES = ['text/calendar', 'application/ics'];
