import {URL} from 'react-native-url-polyfill';
import {removeInvisibleCharacters} from './text';

const SCHEME = /^[a-z][a-z\d+.-]*:\/\//i;
const HTTP_SCHEME = /^https?:\/\/(?!\/)/i;
const HOSTNAME_LABEL = /^[\w\u00a1-\uffff-]+$/;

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
  const address = removeInvisibleCharacters(text).trim();
  // Android matches URL schemes case-sensitively.
  const url = SCHEME.test(address)
    ? address.replace(SCHEME, scheme => scheme.toLowerCase())
    : `https://${address}`;
  return isValidHttpUrl(url) ? url : null;
};

/** Returns `url` without its scheme and trailing slash, for display. */
export const formatWebsite = url => url.replace(SCHEME, '').replace(/\/$/, '');
