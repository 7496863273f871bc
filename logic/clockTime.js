import moment from 'moment';

/** Today at `time`, which is "HH:mm". */
export const dateAt = time => moment(time, 'HH:mm').toDate();

export const timeOf = date => moment(date).format('HH:mm');
