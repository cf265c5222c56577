import {buildTrade} from '~dev/samples/builders';
import {tradeSchema} from '~domain/schemas/trade';

const parseField = (field, value) =>
  tradeSchema.safeParse({...buildTrade(), [field]: value});

describe('tradeSchema', () => {
  it('trims the name', () => {
    expect(parseField('name', ' Glazier ').data.name).toBe('Glazier');
  });

  it.each([
    ['name', ' '],
    ['name', 'a'.repeat(41)],
    ['name', ' unassigned'],
    ['id', 'unassigned'],
  ])('rejects the %s %j', (field, value) => {
    expect(parseField(field, value).success).toBe(false);
  });
});
