import {buildBusinessJsonLd, buildJsonLd, PAGE_URL, parsePage} from './pages';

const BUSINESS = {'@type': 'Plumber', name: 'Alder & Co'};

describe('business page JSON-LD', () => {
  it.each([
    ['an array', [{'@type': 'WebPage', name: 'Start'}, BUSINESS]],
    [
      '@graph',
      {'@graph': [null, {'@type': 'Person', name: 'admin'}, BUSINESS]},
    ],
    ['a nested node', {'@type': 'Service', name: 'Taps', provider: BUSINESS}],
    ['an array of types', {...BUSINESS, '@type': ['Thing', 'Plumber']}],
    ['an Organization', {'@type': 'Organization', legalName: 'Alder & Co'}],
    ['an unknown type', {...BUSINESS, '@type': 'Tradie', telephone: '131 546'}],
  ])('finds the business in %s', (_, value) => {
    expect(parsePage(buildJsonLd(value)).name).toBe('Alder & Co');
  });

  it.each([
    ['A - Z Plumbing', 'A - Z Plumbing'],
    ['Smith / Jones Plumbing', 'Smith / Jones Plumbing'],
    ['Home - Jones Plumbing', 'Jones Plumbing'],
    ['Plumber - Jones Plumbing', 'Jones Plumbing'],
  ])('reads the declared name %j as %j', (name, expected) => {
    expect(parsePage(buildJsonLd({...BUSINESS, name})).name).toBe(expected);
  });

  it('reads each number in one telephone value', () => {
    const telephone = '02 5550 1234, 0491 570 006';

    const {phones} = parsePage(buildJsonLd({...BUSINESS, telephone}));

    expect(phones.map(({number}) => number)).toEqual([
      '02 5550 1234',
      '0491 570 006',
    ]);
  });

  it('skips an invalid block', () => {
    const html = `<script type="application/ld+json">{"a":</script>${buildJsonLd(
      BUSINESS,
    )}`;

    expect(parsePage(html).name).toBe('Alder & Co');
  });

  it('accepts a raw line break inside a string', () => {
    const html = buildJsonLd(BUSINESS).replace(' & ', ' &\n');

    expect(parsePage(html).name).toBe('Alder & Co');
  });

  it('ignores the author of a review', () => {
    const html = buildJsonLd({'@type': 'Review', author: BUSINESS});

    expect(parsePage(html).name).toBeNull();
  });

  it.each([
    ['Alder & Co Ltd', 'jo@alder.example'],
    ['Pixel Studio', null],
  ])(
    'given a second node named %s, returns email %s',
    (name, expectedEmail) => {
      const organization = {
        '@type': 'Organization',
        name,
        email: 'jo@alder.example',
      };

      expect(parsePage(buildJsonLd([organization, BUSINESS])).email).toBe(
        expectedEmail,
      );
    },
  );

  it('reads contactPoint', () => {
    const html = buildBusinessJsonLd({
      contactPoint: {email: 'jo@alder.example'},
    });

    expect(parsePage(html).email).toBe('jo@alder.example');
  });

  it.each([[''], [' '], [null], [[]], [{}]])(
    'leaves the name %j to the next source',
    name => {
      const html = `${buildBusinessJsonLd({name})}<title>Elm Tiling</title>`;

      expect(parsePage(html).name).toBe('Elm Tiling');
    },
  );

  it.each([
    [
      {
        streetAddress: '8 Mill Lane',
        addressLocality: 'Orange',
        addressRegion: 'NSW',
        postalCode: 2800,
      },
      '8 Mill Lane, Orange, NSW 2800',
    ],
    ['8 Mill Lane\nOrange', '8 Mill Lane, Orange'],
    [{streetAddress: 'Orange', addressLocality: 'Orange'}, 'Orange'],
    [{addressRegion: 'NSW'}, null],
  ])('formats the address %j as %s', (address, expectedAddress) => {
    expect(parsePage(buildBusinessJsonLd({address})).address).toBe(
      expectedAddress,
    );
  });

  it('resolves an address by @id', () => {
    const html = buildJsonLd([
      {...BUSINESS, address: {'@id': '#office'}},
      {'@id': '#office', addressLocality: 'Orange'},
    ]);

    expect(parsePage(html).address).toBe('Orange');
  });

  it.each([
    ['https://alder.example', 'https://alder.example'],
    ['index.html', PAGE_URL],
    ['ftp://alder.example', PAGE_URL],
    ['http://localhost:3000', PAGE_URL],
  ])('given url %s, returns website %s', (url, expectedWebsite) => {
    expect(parsePage(buildBusinessJsonLd({url})).website).toBe(expectedWebsite);
  });
});
