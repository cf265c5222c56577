import {URL} from 'react-native-url-polyfill';

const SCHEME = /^[a-z][a-z\d+.-]*:\/\//i;
const HTTP_SCHEME = /^https?:\/\/(?!\/)/i;
const HOSTNAME_LABEL = /^[\w\u00a1-\uffff-]+$/;
// Messaging apps put zero-width and direction marks around copied links.
const INVISIBLE_CHARACTERS = /[\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069]/g;

const isValidHostname = hostname => {
  const labels = hostname.replace(/\.$/, '').split('.');
  return labels.length > 1 && labels.every(label => HOSTNAME_LABEL.test(label));
};

const isValidHttpUrl = text => {
  if (!HTTP_SCHEME.test(text) || /[\s\\]/.test(text)) {
    return false;
  }
  try {
    const {hostname, username, password} = new URL(text);
    return isValidHostname(hostname) && !username && !password;
  } catch {
    return false;
  }
};

/**
 * Returns `text` as an http(s) URL, or null if it is not one. A missing scheme
 * becomes https://; the remainder stays as typed.
 */
export const normalizeWebsiteUrl = text => {
  const address = text.replace(INVISIBLE_CHARACTERS, '').trim();
  // Android matches URL schemes case-sensitively.
  const url = SCHEME.test(address)
    ? address.replace(SCHEME, scheme => scheme.toLowerCase())
    : `https://${address}`;
  return isValidHttpUrl(url) ? url : null;
};

/** Returns `url` without its scheme and trailing slash, for display. */
export const formatWebsite = url => url.replace(SCHEME, '').replace(/\/$/, '');
