import fc from 'fast-check';
import {MAX_COST_CENTS} from '~domain/limits';
import {
  formatAmount,
  formatMoney,
  parseAmountCents,
  parseCostCents,
} from '~domain/money';
import {assertProperty} from '../support/arbitraries';

describe('parseCostCents', () => {
  it.each([
    ['19.99', 1999],
    ['120,50', 12050],
    ['$1,250.50', 125050],
    ['1.250,50', 125050],
    ['1,250', 125000],
    ['0', 0],
    ['0.00', 0],
    ['80', 8000],
    ['120.5', 12050],
    ['120.', 12000],
    ['.5', 50],
    ['1.15', 115],
    ['  $ 80 ', 8000],
    ['1 250,50 €', 125050],
    ['1\u202f250,50\u00a0€', 125050],
    ['1’250.50', 125050],
    ['1.250.000', 125000000],
    ['1,250,000', 125000000],
    ['A$99', 9900],
    ['$120 aud', 12000],
    ['£45', 4500],
    ['１２０．５０', 12050],
    ['١٢٠٫٥٠', 12050],
    ['\u200e$120.50\u200e', 12050],
    ['999,999,999.99', MAX_COST_CENTS],
  ])('converts %j to %i', (text, expected) => {
    expect(parseCostCents(text)).toBe(expected);
  });

  it.each([
    '',
    ' ',
    '.',
    '$',
    '12.345',
    '1.250',
    '0,125',
    '-5',
    '$-5',
    '−5',
    '(5)',
    '1,25,0',
    '1,2345',
    '12.50.1',
    '1,250,50',
    '12 50',
    '100-200',
    '1e3',
    '0x10',
    '2k',
    '1½',
    '$12⁹⁹',
    'free',
    '120 + GST',
    '1,000,000,000',
  ])('returns null for %j', text => {
    expect(parseCostCents(text)).toBeNull();
  });

  it('reads back any formatted cost', () => {
    assertProperty(fc.integer({min: 0, max: MAX_COST_CENTS}), cents => {
      expect(parseCostCents(formatAmount(cents))).toBe(cents);
    });
  });
});

describe('parseAmountCents', () => {
  it('accepts an amount above the maximum cost', () => {
    expect(parseAmountCents('1,000,000,000')).toBe(MAX_COST_CENTS + 1);
  });
});

describe('formatMoney', () => {
  it.each([
    [12050, '$', '$120.50'],
    [8000, '$', '$80.00'],
    [0, '$', '$0.00'],
    [5, '£', '£0.05'],
    [123456789, '€', '€1,234,567.89'],
    [9900, 'R', 'R99.00'],
    [9900, 'CHF', 'CHF\u00a099.00'],
  ])('formats %i cents with %s as %s', (cents, symbol, expected) => {
    expect(formatMoney(cents, symbol)).toBe(expected);
  });
});
