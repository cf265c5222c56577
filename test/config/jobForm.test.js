import {createJobFormSchema, getJobFormValues} from '~config/jobForm';
import {buildJob} from '~dev/samples/builders';
import {MAX_COST_CENTS} from '~domain/limits';
import {getFieldErrors} from '../support/app/fieldErrors';

const NOW = new Date('2027-01-08T20:30:00Z');
const VALUES = getJobFormValues({tradieId: 'sam', title: 'Drain'}, NOW);
const schema = createJobFormSchema('$');

describe('cost', () => {
  it.each([
    ['', null],
    ['  ', null],
    ['0', 0],
    [' 19.99 ', 1999],
  ])('parses "%s" to %s', (cost, expectedCents) => {
    expect(schema.parse({...VALUES, cost}).costCents).toBe(expectedCents);
  });

  it.each([
    ['kr', '120,50 kr'],
    ['R', 'R120.50'],
    ['Rs.', 'Rs. 120.50'],
  ])('accepts the symbol %s from Settings in "%s"', (currencySymbol, cost) => {
    const fields = createJobFormSchema(currencySymbol).parse({...VALUES, cost});

    expect(fields.costCents).toBe(12050);
  });

  it.each([
    ['12.345', 'Use at most 2 decimal places'],
    ['-5', "A cost can't be negative"],
    ['$-5', "A cost can't be negative"],
    ['100-150', 'Enter an amount like 120.50'],
    ['about 80', 'Enter an amount like 120.50'],
    ['call-out 80', 'Enter an amount like 120.50'],
    ['$', 'Enter an amount like 120.50'],
    ['1000000000', 'The most you can enter is 999,999,999.99'],
  ])('rejects "%s" with "%s"', (cost, expectedMessage) => {
    expect(getFieldErrors(schema, {...VALUES, cost})).toEqual({
      cost: expectedMessage,
    });
  });
});

describe('warrantyEndDate', () => {
  it('may equal the job date', () => {
    expect(
      getFieldErrors(schema, {...VALUES, warrantyEndDate: VALUES.date}),
    ).toEqual({});
  });

  it('may not precede the job date', () => {
    expect(
      getFieldErrors(schema, {...VALUES, warrantyEndDate: '2027-01-08'}),
    ).toEqual({warrantyEndDate: "The warranty can't end before the job"});
  });
});

describe('getJobFormValues', () => {
  it('defaults to the local date', () => {
    expect(getJobFormValues({tradieId: 'sam'}, NOW).date).toBe('2027-01-09');
  });

  it.each([null, 0, 5, 125000, MAX_COST_CENTS])(
    'round-trips a job with costCents %s',
    costCents => {
      const job = buildJob({
        costCents,
        description: 'Tree roots',
        rating: 4,
        qualityNote: 'Tidy',
        siteName: 'Home',
        warrantyEndDate: '2028-01-04',
      });

      expect({...job, ...schema.parse(getJobFormValues(job, NOW))}).toEqual(
        job,
      );
    },
  );
});
