import {
  buildCollections,
  buildReminder,
  buildTrade,
  buildTradie,
} from '~dev/samples/builders';
import {createInitialCollections, hasUserRecords} from '~domain/collections';

describe('createInitialCollections', () => {
  it('has the built-in trades in order', () => {
    expect(createInitialCollections().trades.map(({name}) => name)).toEqual([
      'Plumber',
      'Electrician',
      'Builder',
      'Carpenter',
      'Painter',
      'Tiler',
      'Roofer',
      'Landscaper',
      'Air-conditioning',
      'Pest control',
      'Cleaner',
      'Handyman',
      'Locksmith',
      'Other',
    ]);
  });

  it('has the default settings', () => {
    expect(createInitialCollections().settings).toEqual({
      schemaVersion: 1,
      currencySymbol: '$',
      defaultReminderHour: 9,
      lastExportedAt: null,
      backupPromptDismissedAt: null,
      hasSeenHibernationNotice: false,
    });
  });
});

describe('hasUserRecords', () => {
  it.each([
    ['a new installation', {}, false],
    ['changed settings', {settings: {currencySymbol: '£'}}, false],
    ['a tradie', {tradies: [buildTradie()]}, true],
    ['a reminder', {reminders: [buildReminder()]}, true],
    ['a custom trade', {customTrades: [buildTrade()]}, true],
  ])('classifies %s', (_, records, expected) => {
    expect(hasUserRecords(buildCollections(records))).toBe(expected);
  });
});
