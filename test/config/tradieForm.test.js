import {getTradieFormValues, tradieFormSchema} from '~config/tradieForm';
import {buildPhones, buildTradie} from '~dev/samples/builders';
import {getFieldErrors} from '../support/app/fieldErrors';

const VALUES = getTradieFormValues({name: 'Sam Reed'});

describe('tradieFormSchema', () => {
  it('requires only the name', () => {
    expect(getFieldErrors(tradieFormSchema, getTradieFormValues())).toEqual({
      name: 'Name is required',
    });
  });

  it('parses blank fields to their empty values', () => {
    expect(tradieFormSchema.parse(VALUES)).toEqual({
      name: 'Sam Reed',
      businessName: null,
      tradeIds: [],
      phones: [],
      email: null,
      website: null,
      address: null,
      notes: '',
    });
  });

  it('drops blank phone rows', () => {
    const phones = buildPhones(' ', '0400 000 111', '');

    expect(tradieFormSchema.parse({...VALUES, phones}).phones).toEqual(
      buildPhones('0400 000 111'),
    );
  });

  it('reports a phone error at its own row after a blank row', () => {
    const phones = buildPhones('', 'ask Jo');

    expect(getFieldErrors(tradieFormSchema, {...VALUES, phones})).toEqual({
      'phones.1.number': 'Enter a number with digits',
    });
  });

  describe.each([
    ['name', 80],
    ['notes', 5000],
  ])('%s', (fieldName, maxLength) => {
    const getErrorsForLength = length =>
      getFieldErrors(tradieFormSchema, {
        ...VALUES,
        [fieldName]: 'a'.repeat(length),
      });

    it(`accepts ${maxLength} characters`, () => {
      expect(getErrorsForLength(maxLength)).toEqual({});
    });

    it(`rejects ${maxLength + 1} characters`, () => {
      expect(getErrorsForLength(maxLength + 1)).toEqual({
        [fieldName]: `Use ${maxLength} characters or fewer`,
      });
    });
  });
});

describe('getTradieFormValues', () => {
  it('gives a tradie with no phones one blank row', () => {
    expect(getTradieFormValues({phones: []}).phones).toEqual([
      {label: 'Mobile', number: ''},
    ]);
  });

  it('round-trips a tradie', () => {
    const tradie = buildTradie({
      businessName: 'Reed & Sons',
      tradeIds: ['roofer', 'plumber'],
      phones: buildPhones('0400 000 111', '+61 2 5550 1234'),
      email: 'sam@reed.example',
      website: 'http://reed.example/about',
      address: 'Newtown',
      notes: 'Cash only\nRing before 8',
    });

    const fields = tradieFormSchema.parse(getTradieFormValues(tradie));

    expect({...tradie, ...fields}).toEqual(tradie);
  });
});
