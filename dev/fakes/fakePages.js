import {URL} from 'react-native-url-polyfill';

/** Resolves after `delayMs`, or earlier when `signal` aborts. */
const waitForDelay = (delayMs, signal) =>
  new Promise(resolve => {
    const timer = setTimeout(resolve, delayMs);
    signal?.addEventListener('abort', () => {
      clearTimeout(timer);
      resolve();
    });
  });

/** `pagesByHostname` maps a hostname to the HTML of every URL on it. */
export const createFakePages = ({
  pagesByHostname = {},
  isOffline = false,
  delayMs = 0,
} = {}) => {
  const getHtml = url => {
    const {hostname} = new URL(url);
    const html = fake.pagesByHostname[hostname];
    if (html === undefined) {
      throw new Error(`Hostname "${hostname}" is not in pagesByHostname`);
    }
    return html;
  };

  const fake = {
    pagesByHostname,
    isOffline,
    delayMs,
    requests: [],

    fetchPage: async (url, {signal} = {}) => {
      fake.requests.push({url, signal});
      if (fake.delayMs > 0 && !signal?.aborted) {
        await waitForDelay(fake.delayMs, signal);
      }
      if (signal?.aborted) {
        return {status: 'aborted', cause: new Error('signal was aborted')};
      }
      if (fake.isOffline) {
        return {status: 'offline', cause: new Error('isOffline is true')};
      }
      try {
        return {status: 'loaded', html: getHtml(url)};
      } catch (cause) {
        return {status: 'failed', cause};
      }
    },
  };
  return fake;
};
