/** The sites that Website Import can load in the preview, by hostname. */
export const SAMPLE_PAGES = {
  'example.com': `<script type="application/ld+json">${JSON.stringify({
    '@type': 'Plumber',
    name: 'Harbourside Plumbing',
    telephone: '0400 000 111',
    url: 'https://example.com',
    address: {addressLocality: 'Newtown'},
  })}</script>`,
  'ridgeline.example': `
    <title>Home | Ridgeline Roofing</title>
    <a href="tel:+61491570158">0491 570 158</a>
    <footer>
      <p>quotes@ridgeline.example</p>
      <p>7 Slate Street, Dulwich Hill NSW 2203</p>
    </footer>`,
  'blank.example': '<html><body></body></html>',
};
