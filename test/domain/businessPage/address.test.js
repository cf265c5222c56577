import {parsePage} from './pages';

describe('business page address in text', () => {
  it.each([
    'Unit 3/45 Wattle St, Fitzroy VIC 3065',
    'PO Box 12, Orange NSW 2800',
    'South Penrith NSW 2750',
    '12 Mill Lane, Leeds, West Yorkshire, LS1 4AB',
    '900 NE 8th St, Suite 4, St. Louis, MO 63101',
    'Boise, Idaho 83702',
    '120 King St W, Toronto, ON M5H 1A1',
    'Lindenstraße 7, 80331 München',
    '12 rue des Lilas, 69003 Lyon',
    '8 Mill Lane, Newtown',
  ])('finds "%s"', address => {
    expect(parsePage(`<p>Visit us at ${address} today</p>`).address).toBe(
      address,
    );
  });

  it('joins lines with commas', () => {
    const html = '<p>12 Mill Lane,<br>\n  Leeds<br>LS1 4AB</p>';

    expect(parsePage(html).address).toBe('12 Mill Lane, Leeds, LS1 4AB');
  });

  it('prefers a street address to an earlier locality', () => {
    const html = '<p>Based in Ealing.</p><p>12 Mill Lane, Leeds LS1 4AB</p>';

    expect(parsePage(html).address).toBe('12 Mill Lane, Leeds LS1 4AB');
  });

  it.each(['0400 000 111', '© 2026 Alder Roofing'])(
    'does not read "%s" as a street',
    line => {
      const html = `<p>${line}</p><p>Orange NSW 2800</p>`;

      expect(parsePage(html).address).toBe('Orange NSW 2800');
    },
  );

  it.each([
    ['We are based in Milton Keynes. Call us.', 'Milton Keynes'],
    ['Located in Troy, New York, we travel.', 'Troy, New York'],
    ['<p>Thunder Bay, ON</p>', 'Thunder Bay, ON'],
    ['© 2026 Alder Roofing, Kansas City, MO.', 'Kansas City, MO'],
  ])('finds the locality in "%s"', (html, expectedAddress) => {
    expect(parsePage(html).address).toBe(expectedAddress);
  });

  it.each([
    ['a list of service areas', '<li>Fresno, CA</li><li>Clovis, CA</li>'],
    ['a county', '<p>King County, WA</p>'],
    ['a place in a sentence', '<p>The best roofs in Austin, TX.</p>'],
    ['a state and a year', '<p>Smoke Alarms QLD 2027</p>'],
    ['a placeholder', '<p>123 Main Street, Anytown, CA 90210</p>'],
  ])('ignores %s', (_, html) => {
    expect(parsePage(html).address).toBeNull();
  });
});
