import {parseISO} from 'date-fns/parseISO';
import {createReminderFormSchema, REPEAT_LABELS} from '~config/reminderForm';
import {reminderFieldsSchema} from '~domain/schemas/reminder';
import {getFieldErrors} from '../support/app/fieldErrors';

const NOW = parseISO('2027-01-09T10:00:00');
const VALUES = {
  title: 'Gutter clean',
  tradieId: null,
  dueAt: '2027-01-10T09:00:00',
  repeat: 'none',
};
const PAST_TIME_ERRORS = {dueAt: 'Choose a time in the future'};

const getErrors = (fields, savedDueAt) =>
  getFieldErrors(createReminderFormSchema({savedDueAt, now: NOW}), {
    ...VALUES,
    ...fields,
  });

describe('a new reminder', () => {
  it('may be due in the next minute', () => {
    expect(getErrors({dueAt: '2027-01-09T10:01:00'})).toEqual({});
  });

  it('may not be due at the current time', () => {
    expect(getErrors({dueAt: '2027-01-09T10:00:00'})).toEqual(PAST_TIME_ERRORS);
  });

  it('reports a blank title and a past time together', () => {
    expect(getErrors({title: ' ', dueAt: '2027-01-01T09:00:00'})).toEqual({
      title: 'Title is required',
      ...PAST_TIME_ERRORS,
    });
  });
});

describe('an overdue reminder', () => {
  const savedDueAt = '2027-01-05T09:00:00';

  it('may keep its time', () => {
    expect(getErrors({dueAt: savedDueAt}, savedDueAt)).toEqual({});
  });

  it('may not move to another past time', () => {
    expect(getErrors({dueAt: '2027-01-06T09:00:00'}, savedDueAt)).toEqual(
      PAST_TIME_ERRORS,
    );
  });
});

it('has a label for each repeat value', () => {
  expect(Object.keys(REPEAT_LABELS)).toEqual(
    reminderFieldsSchema.shape.repeat.options,
  );
});
