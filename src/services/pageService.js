import NetInfo from '@react-native-community/netinfo';
import axios from 'axios';
import {MAX_PAGE_LENGTH} from '~domain/limits';

const REQUEST_TIMEOUT_MS = 10_000;

/**
 * Returns `{status, data}`, with `data` cut to MAX_PAGE_LENGTH. The XHR adapter
 * ignores `maxContentLength`, so this aborts `controller` at that length.
 */
const requestPage = async (url, controller) => {
  let truncatedResponse = null;

  const handleProgress = ({target: {status, responseText}}) => {
    if (responseText.length > MAX_PAGE_LENGTH) {
      // Aborting erases status and responseText.
      truncatedResponse = {
        status,
        data: responseText.slice(0, MAX_PAGE_LENGTH),
      };
      controller.abort();
    }
  };

  try {
    return await axios.get(url, {
      adapter: 'xhr',
      responseType: 'text',
      headers: {
        Accept: 'text/html,application/xhtml+xml,*/*;q=0.8',
        'Cache-Control': 'no-store',
      },
      withCredentials: false,
      timeout: REQUEST_TIMEOUT_MS,
      signal: controller.signal,
      validateStatus: () => true,
      onDownloadProgress: ({event}) => {
        // axios throttles this callback to three calls a second; a listener on
        // the XMLHttpRequest sees every chunk. Adding it again has no effect.
        event.target.addEventListener('progress', handleProgress);
        handleProgress(event);
      },
    });
  } catch (error) {
    if (truncatedResponse) {
      return truncatedResponse;
    }
    throw error;
  }
};

// axios reports offline, DNS and TLS failures alike, as ERR_NETWORK.
const isOffline = async () => {
  const state = await NetInfo.refresh().catch(() => null);
  return state?.isConnected === false;
};

/**
 * Returns `{status: 'loaded', html}`, or `{status, cause}` with a status of
 * 'offline', 'failed' or 'aborted'. Never rejects.
 */
const fetchPage = async (url, {signal} = {}) => {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  signal?.addEventListener('abort', abortRequest);
  if (signal?.aborted) {
    abortRequest();
  }
  // On iOS the `timeout` option limits idle time, not total time.
  const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);

  try {
    const {status, data} = await requestPage(url, controller);
    return status < 400
      ? {status: 'loaded', html: data}
      : {status: 'failed', cause: new Error(`HTTP status ${status}`)};
  } catch (error) {
    if (signal?.aborted) {
      return {status: 'aborted', cause: error};
    }
    const cause = axios.isCancel(error)
      ? new Error(`Request exceeded the timeout of ${REQUEST_TIMEOUT_MS} ms`)
      : error;
    return {status: (await isOffline()) ? 'offline' : 'failed', cause};
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
};

export const createPageService = () => {
  // By default NetInfo polls a Google URL on iOS.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {fetchPage};
};
