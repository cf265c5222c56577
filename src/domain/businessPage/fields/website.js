import {MAX_LENGTH} from '../../limits';
import {normalizeWebsiteUrl} from '../../website';

const isWithinLimit = text => text.length <= MAX_LENGTH.website;

/** Returns `text` as an http(s) URL that fits the website field, or null. */
export const parseWebsite = text => {
  const url = isWithinLimit(text) ? normalizeWebsiteUrl(text) : null;
  return url && isWithinLimit(url) ? url : null;
};
