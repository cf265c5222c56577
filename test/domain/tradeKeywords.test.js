import {suggestTradeId} from '~domain/tradeKeywords';

describe('suggestTradeId', () => {
  it.each([
    ['Sam the Plumber', 'plumber'],
    ['Dave Sparky', 'electrician'],
    ['Ashby Builders', 'builder'],
    ['Hale Constructions', 'builder'],
    ['Mick (chippy)', 'carpenter'],
    ['OCHRE PAINTING', 'painter'],
    ['Linden Tiling', 'tiler'],
    ['Kestrel Roofing', 'roofer'],
    ["Jo's Mowing", 'landscaper'],
    ['Polar Air-Conditioning', 'air-conditioning'],
    ['Boyd Heating & Air', 'air-conditioning'],
    ['Termite guy', 'pest-control'],
    ['Maria cleaner', 'cleaner'],
    ['Theo Handy Man', 'handyman'],
    ['Ace Lock & Key', 'locksmith'],
    ['Roy Électricité', 'electrician'],
    ['Plumber2', 'plumber'],
    ['ABCRoofing', 'roofer'],
    ['PolarHVAC', 'air-conditioning'],
  ])('maps "%s" to %s', (text, expectedTradeId) => {
    expect(suggestTradeId(text)).toBe(expectedTradeId);
  });

  it.each([
    '',
    'Mum',
    'Budapest Deli',
    'Apex Waterproofing',
    'Reptile Park',
    'Elm Dry Cleaners',
    'Under construction',
  ])('returns null for "%s"', text => {
    expect(suggestTradeId(text)).toBeNull();
  });

  it('returns the first of two trades', () => {
    expect(suggestTradeId('Vale Roofing & Plumbing')).toBe('roofer');
  });

  it('prefers a specific keyword to an earlier fallback keyword', () => {
    expect(suggestTradeId('Hale Construction & Roofing')).toBe('roofer');
  });
});
