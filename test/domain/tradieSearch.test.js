import {buildJob, buildPhones, buildTradie} from '~dev/samples/builders';
import {filterByQuery} from '~domain/search';
import {
  buildDirectorySearchText,
  findSearchExcerpt,
} from '~domain/tradieSearch';

const olderJob = buildJob({title: 'Hot water service', date: '2024-05-01'});
const newerJob = buildJob({
  title: 'Install hot water unit',
  date: '2026-05-01',
});

const entry = {
  tradie: buildTradie({
    name: 'Zoë Núñez',
    businessName: 'O’Brien & Smith-Jones',
    phones: buildPhones('+61 400 000 111', '(02) 5550 1234'),
    address: '3/18 Wattle St, Newtown 2042',
    notes:
      'Always tidy and on time. Has the side gate key. Turn the water off.',
  }),
  trades: [{name: 'Plumber'}, {name: 'Air-conditioning'}],
  jobs: [olderJob, newerJob],
};

const isMatch = query =>
  filterByQuery([entry], query, buildDirectorySearchText).length === 1;

describe('the Directory search', () => {
  it.each([
    ['name', 'zoe nunez'],
    ['name', 'NÚÑEZ, Zoë '],
    ['business', "o'brien"],
    ['business', 'obrien'],
    ['business', 'smith jones'],
    ['business', 'o’brien & smith-jones'],
    ['phone', '0400000'],
    ['phone', '04'],
    ['phone', '0400 0'],
    ['phone', '0400 000 111'],
    ['phone', '+61400'],
    ['phone', '55501234'],
    ['phone', '(02) 5550'],
    ['phone', '+61 2 5550 1234'],
    ['phone', '61255501234'],
    ['phone', '\u202d0400\u00a0000\u00a0111\u202c'],
    ['trade', 'plumb'],
    ['second trade', 'air con'],
    ['address', 'wattle st.'],
    ['address', '3/18'],
    ['address', '2042'],
    ['notes', '"gate key"'],
    ['job title', 'hot water'],
    ['several fields', 'newtown plumber zoe 0400'],
  ])('matches the %s with %j', (_, query) => {
    expect(isMatch(query)).toBe(true);
  });

  it.each([
    'zoe walsh',
    'electrician',
    '0400 111 000',
    '1110255',
    'nunezobrien',
    'null',
  ])('does not match %j', query => {
    expect(isMatch(query)).toBe(false);
  });
});

describe('findSearchExcerpt', () => {
  it.each(['', 'zoe', 'obrien plumber', 'electrician'])(
    'returns null for %j',
    query => {
      expect(findSearchExcerpt(entry, query)).toBeNull();
    },
  );

  it.each([
    ['hot water', 'job', 'Install hot water unit'],
    ['water service', 'job', 'Hot water service'],
    ['zoe gate', 'notes', '…Has the side gate key. Turn the water off.'],
    ['water off', 'notes', '…key. Turn the water off.'],
    ['newtown', 'address', '3/18 Wattle St, Newtown 2042'],
    ['0400000', 'phone', '+61 400 000 111'],
    ['+61 2 5550 1234', 'phone', '(02) 5550 1234'],
  ])('explains %j with the %s field', (query, field, text) => {
    expect(findSearchExcerpt(entry, query)).toMatchObject({field, text});
  });

  it('returns the newest of the jobs that match equally', () => {
    expect(findSearchExcerpt(entry, 'hot water').job).toBe(newerJob);
  });
});
