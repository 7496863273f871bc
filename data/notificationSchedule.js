// The notifications that the system holds for us, one for each day.
import {notifier} from '../device/notifier';
import {DAILY_HYMN_LABEL} from '../logic/dailyHymn';
import {dayOf, notificationDates} from '../logic/notificationPlan';
import {hymnOfTheDay} from './hymnal/book';

/**
 * Schedules the next 30 days at `time`, and cancels any other day. Unless the
 * time is new it spares today, whose alarm may be late but still on its way.
 */
export async function scheduleAhead(time, isNewTime) {
  const now = new Date();
  const dates = await notificationDates(now, time);
  const kept = (isNewTime ? dates : [now, ...dates]).map(dayOf);
  // Android finishes cancelling after it has answered, so cancelling a day that
  // is about to be scheduled could erase the new notification.
  const days = await notifier.scheduledDays();
  await notifier.cancel(days.filter(day => !kept.includes(day)));
  for (const date of dates) {
    const {number, title} = hymnOfTheDay(date);
    await notifier.schedule(date, DAILY_HYMN_LABEL, `${number} · ${title}`, {
      hymnNumber: number,
    });
  }
}

export async function isAnyDayScheduled(time) {
  const days = await notifier.scheduledDays();
  const dates = await notificationDates(new Date(), time);
  return dates.some(date => days.includes(dayOf(date)));
}
