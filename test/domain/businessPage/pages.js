import {parseBusinessPage} from '~domain/businessPage/parseBusinessPage';

export const PAGE_URL = 'https://site.example/';

export const parsePage = (html, url = PAGE_URL) => parseBusinessPage(html, url);

export const buildJsonLd = value =>
  `<script type="application/ld+json">${JSON.stringify(value)}</script>`;

export const buildBusinessJsonLd = properties =>
  buildJsonLd({'@type': 'LocalBusiness', name: 'Alder & Co', ...properties});

export const buildMeta = (property, content) =>
  `<meta property="${property}" content="${content}">`;
