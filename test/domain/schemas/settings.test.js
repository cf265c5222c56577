import {settingsSchema} from '~domain/schemas/settings';

describe('settingsSchema', () => {
  it.each([
    ['currencySymbol', ' £ ', '£'],
    ['currencySymbol', null, '$'],
    ['defaultReminderHour', 0, 0],
    ['defaultReminderHour', null, 9],
  ])('converts the %s %j to %j', (field, value, expected) => {
    expect(settingsSchema.parse({[field]: value})[field]).toBe(expected);
  });

  it.each([
    ['currencySymbol', '$1'],
    ['currencySymbol', 'dollars'],
    ['defaultReminderHour', 24],
    ['schemaVersion', 2],
  ])('rejects the %s %j', (field, value) => {
    expect(settingsSchema.safeParse({[field]: value}).success).toBe(false);
  });
});
