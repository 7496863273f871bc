const DAYS_AHEAD = 30;

/** Names the local day of `date`. It is also the id of that day's notification. */
export const dayOf = date => date.toDateString();

/** The next 30 moments at which the wall clock reads `time`, one for each day. */
export async function notificationDates(now, time) {
  const {default: moment} = await import('moment');
  const [hour, minute] = time.split(':').map(Number);
  return Array.from({length: DAYS_AHEAD + 1}, (_, days) =>
    moment(now)
      .set({hour: 12})
      .add(days, 'days')
      .set({hour, minute})
      .startOf('minute')
      .toDate(),
  )
    .filter(date => date > now)
    .slice(0, DAYS_AHEAD);
}
