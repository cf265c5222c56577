import fc from 'fast-check';
import {MAX_LENGTH, MAX_PAGE_LENGTH} from '~domain/limits';
import {tradieFieldsSchema} from '~domain/schemas/tradie';
import {
  buildBusinessJsonLd,
  buildJsonLd,
  buildMeta,
  PAGE_URL,
  parsePage,
} from './pages';

const NO_DETAILS = {
  name: null,
  phones: [],
  email: null,
  website: PAGE_URL,
  address: null,
  tradeId: null,
};
const EMAIL_LINK = '<a href="mailto:jo@alder.example">jo@alder.example</a>';
const PLUMBER_JSON_LD = buildJsonLd({
  '@type': 'Plumber',
  name: 'Harbourside Plumbing',
  telephone: '0400 000 111',
  url: 'https://example.com',
  address: {addressLocality: 'Newtown'},
});

describe('parseBusinessPage', () => {
  it('combines the fields of several sources', () => {
    expect(parsePage(PLUMBER_JSON_LD + EMAIL_LINK)).toEqual({
      name: 'Harbourside Plumbing',
      phones: [{label: 'Mobile', number: '0400 000 111'}],
      email: 'jo@alder.example',
      website: 'https://example.com',
      address: 'Newtown',
      tradeId: 'plumber',
    });
  });

  it('returns only the website for an empty page', () => {
    expect(parsePage('')).toEqual(NO_DETAILS);
  });

  it('normalizes url', () => {
    expect(parsePage('', 'alder.example').website).toBe(
      'https://alder.example',
    );
  });

  it.each(['alder.example is for sale', 'Just a moment...', '404 Not Found'])(
    'returns no details for a page titled "%s"',
    title => {
      expect(parsePage(`<title>${title}</title>${EMAIL_LINK}`)).toEqual(
        NO_DETAILS,
      );
    },
  );

  it.each([
    ['a comment', `<!-- ${EMAIL_LINK} -->`],
    ['a script', `<SCRIPT>render('${EMAIL_LINK}')</SCRIPT>`],
    ['an unclosed script', `<script>render('${EMAIL_LINK}`],
    ['a template', `<template>${EMAIL_LINK}</template>`],
    ['an attribute', '<input class="a>b" placeholder="jo@alder.example">'],
  ])('ignores details in %s', (_, html) => {
    expect(parsePage(html)).toEqual(NO_DETAILS);
  });

  it('ignores details after MAX_PAGE_LENGTH', () => {
    expect(parsePage(' '.repeat(MAX_PAGE_LENGTH) + EMAIL_LINK)).toEqual(
      NO_DETAILS,
    );
  });

  it.each([
    ['unclosed tags', '<div '.repeat(100_000)],
    ['one long word', 'a'.repeat(500_000)],
    ['thousands of tel: links', '<a href="tel:0400000111">'.repeat(20_000)],
    ['thousands of comments', '<!-- -->'.repeat(20_000)],
    [
      'deeply nested JSON-LD',
      `<script type="application/ld+json">${'['.repeat(50_000)}${']'.repeat(
        50_000,
      )}</script>`,
    ],
  ])('reads text that follows %s', (_, html) => {
    expect(parsePage(`${html}<p>jo@alder.example</p>`).email).toBe(
      'jo@alder.example',
    );
  });

  it.each(['name', 'address'])('truncates a long %s', field => {
    const html = buildBusinessJsonLd({[field]: 'a'.repeat(1000)});

    expect(parsePage(html)[field]).toHaveLength(MAX_LENGTH[field]);
  });

  it('returns schema-valid values for any mutation of a page', () => {
    const page = `<title>Home | Alder Tiling</title>${buildMeta(
      'og:title',
      'Alder',
    )}
      ${PLUMBER_JSON_LD}<a href="tel:%2B61255501234">Call</a>${EMAIL_LINK}
      <p>8 Mill Lane<br>Orange NSW 2800</p><p>© 2026 Alder Tiling</p>`;
    const mutation = fc.record({
      index: fc.nat(page.length),
      deleteCount: fc.nat(20),
      insertion: fc.oneof(
        fc.string({unit: 'binary'}),
        fc.constantFrom('<', '>', '"', '%', '<!--', '&#0;', '91'.repeat(200)),
      ),
    });
    const applyMutation = (html, {index, deleteCount, insertion}) =>
      html.slice(0, index) + insertion + html.slice(index + deleteCount);

    fc.assert(
      fc.property(fc.array(mutation, {maxLength: 5}), mutations => {
        const {name, tradeId, ...details} = parsePage(
          mutations.reduce(applyMutation, page),
        );
        const fields = {
          ...details,
          name: name ?? 'Unnamed',
          tradeIds: tradeId ? [tradeId] : [],
        };

        expect(tradieFieldsSchema.parse(fields)).toMatchObject(fields);
      }),
      {seed: 1, numRuns: 300},
    );
  });
});
