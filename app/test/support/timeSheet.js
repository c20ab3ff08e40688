import { pickDate, pickTime } from './pickers';
import { fillIn, tap } from './user';

/** From the time sheet: fills in an entry and saves it. */
export const addEntry = async ({ date, start, end, pause }) => {
  await tap('Add entry');
  if (date) await pickDate('Date', date);
  await pickTime('Start', start);
  await pickTime('End', end);
  if (pause) await fillIn({ 'Break (minutes)': pause });
  await tap('Save');
};

export const entriesOf = async (person) =>
  (await person.get('/time-entries')).items.map(({ date, start, end, minutes }) =>
    [date, start, end, minutes].join(' '),
  );
