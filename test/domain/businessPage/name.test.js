import {buildBusinessJsonLd, buildMeta, parsePage} from './pages';

describe('business page name', () => {
  const sources = [
    buildBusinessJsonLd({name: 'Alder Tiling'}),
    buildMeta('og:site_name', 'Birch Tiling'),
    buildMeta('og:title', 'Cedar Tiling'),
    '<title>Damson Tiling</title>',
    '<h1>Elm Tiling</h1>',
  ];

  it.each([
    ['JSON-LD', 0, 'Alder Tiling'],
    ['og:site_name', 1, 'Birch Tiling'],
    ['og:title', 2, 'Cedar Tiling'],
    ['the title', 3, 'Damson Tiling'],
    ['the h1', 4, 'Elm Tiling'],
  ])(
    'comes from %s when no earlier source exists',
    (_, index, expectedName) => {
      expect(parsePage(sources.slice(index).join('')).name).toBe(expectedName);
    },
  );

  it.each([
    'Alder Plumbing | Leaks fixed today',
    'Home - Alder Plumbing',
    'Alder Plumbing: Hot Water and Gas',
    'Plumbers in Leeds &mdash; Alder Plumbing',
    'Leeds Plumber | Alder Plumbing',
    'Emergency Plumbing · Alder Plumbing',
    'Welcome to Alder Plumbing!',
    'Alder Plumbing (415-555-0123)',
    '🔧 Alder Plumbing®',
  ])('is cut from the title "%s"', title => {
    expect(parsePage(`<title>${title}</title>`).name).toBe('Alder Plumbing');
  });

  it.each(['Lloyd-Hart Roofing', 'Alder Electric, Inc.', "O'Hara & Sons"])(
    'is the whole title "%s"',
    title => {
      expect(parsePage(`<title>${title}</title>`).name).toBe(title);
    },
  );

  it.each([
    'Home',
    'My Site 3',
    'Vite + React',
    'alder.com',
    'Roofers in Leeds',
  ])('is null for the title "%s"', title => {
    expect(parsePage(`<title>${title}</title>`).name).toBeNull();
  });

  it.each([
    ['a title segment', '<title>Leeds Roofing | Alder & Finch</title>'],
    ['a title with a location', '<title>Alder & Finch in Leeds</title>'],
    ['the description', buildMeta('description', 'Alder & Finch mends roofs')],
    [
      'the title when og:site_name is a slogan',
      `${buildMeta(
        'og:site_name',
        'Dry All Year',
      )}<title>Alder & Finch</title>`,
    ],
  ])('is matched to the host name in %s', (_, html) => {
    const {name} = parsePage(html, 'https://www.alderandfinch.example');

    expect(name).toBe('Alder & Finch');
  });

  it('is the title segment that the copyright notice repeats', () => {
    const html = '<title>Leeds Roofing | Topcoat</title><p>© 2026 Topcoat</p>';

    expect(parsePage(html).name).toBe('Topcoat');
  });

  it('comes from the copyright notice when the title is generic', () => {
    const html =
      '<title>Home</title><p>Copyright © 2019-2026 Alder Roofing. All rights reserved.</p>';

    expect(parsePage(html).name).toBe('Alder Roofing');
  });

  it.each([
    ['a slogan in the h1', '<h1>Done Right First Time</h1>'],
    ["a theme author's copyright", '<p>© 2026 Themeworks</p>'],
    ['the title of an SVG', '<svg><title>Spanner</title></svg>'],
  ])('ignores %s', (_, html) => {
    expect(parsePage(html).name).toBeNull();
  });
});
