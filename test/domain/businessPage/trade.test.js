import {buildBusinessJsonLd, buildMeta, parsePage} from './pages';

describe('business page trade', () => {
  it.each([
    ['Plumber', 'plumber'],
    ['https://schema.org/Electrician', 'electrician'],
    ['HousePainter', 'painter'],
    ['HVACBusiness', 'air-conditioning'],
    ['RoofingContractor', 'roofer'],
    ['Locksmith', 'locksmith'],
    ['GeneralContractor', 'builder'],
    ['HomeAndConstructionBusiness', null],
    ['LocalBusiness', null],
  ])('maps the schema type %s to %s', (type, expectedTradeId) => {
    const html = buildBusinessJsonLd({'@type': type});

    expect(parsePage(html).tradeId).toBe(expectedTradeId);
  });

  it('prefers a specific schema type to the name', () => {
    const html = buildBusinessJsonLd({'@type': 'Plumber', name: 'Elm Roofing'});

    expect(parsePage(html).tradeId).toBe('plumber');
  });

  it('prefers the name to GeneralContractor', () => {
    const html = buildBusinessJsonLd({
      '@type': 'GeneralContractor',
      name: 'Elm Tiling',
    });

    expect(parsePage(html).tradeId).toBe('tiler');
  });

  it.each([
    ['the title', '<title>Alder & Co | Tilers in Leeds</title>'],
    ['the h1', '<h1>Tiling that lasts</h1>'],
    ['the description', buildMeta('description', 'Wall and floor tiling')],
  ])('comes from %s when the name has no keyword', (_, html) => {
    expect(parsePage(html).tradeId).toBe('tiler');
  });

  it('ignores trades in body text', () => {
    expect(parsePage('<p>We work with your plumber.</p>').tradeId).toBeNull();
  });
});
