import {buildBusinessJsonLd, parsePage} from './pages';

describe('business page email', () => {
  it.each([
    ['JSON-LD', buildBusinessJsonLd({email: 'mailto:jo@alder.example'})],
    ['a link', '<a href="mailto:jo%40alder.example?subject=Quote">Write</a>'],
    ['link text', '<a href="mailto:demo@theme.example">jo@alder.example</a>'],
    ['a sentence', '<p>Write to jo@alder.example.</p>'],
    ['adjacent elements', '<b>Email</b><span>jo@alder.example</span><p>Hours'],
    [
      'a link encoded by Cloudflare',
      '<a href="/cdn-cgi/l/email-protection#2a40456a4b464e4f58044f524b475a464f">Write</a>',
    ],
  ])('comes from %s', (_, html) => {
    expect(parsePage(html).email).toBe('jo@alder.example');
  });

  it('prefers a link to earlier text', () => {
    const html =
      '<p>accounts@alder.example</p><a href="mailto:jo@alder.example">Write</a>';

    expect(parsePage(html).email).toBe('jo@alder.example');
  });

  it.each([
    ['a placeholder domain', '<a href="mailto:info@mysite.com">Write</a>'],
    ['a placeholder name', '<p>yourname@alder.example</p>'],
    ['a share link', '<a href="mailto:?cc=jo@alder.example">Share</a>'],
    ['an image file name', '<p>logo@2x.png</p>'],
    ['a designer credit', '<p>Designed by hello@pixel.example</p>'],
  ])('ignores %s', (_, html) => {
    expect(parsePage(html).email).toBeNull();
  });
});
