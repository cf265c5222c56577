import http from 'node:http';
import {URL} from 'node:url';
import {DeviceEventEmitter, NativeModules, Platform} from 'react-native';
// Installs React Native's XMLHttpRequest, fetch and AbortController as globals.
// eslint-disable-next-line @react-native/no-deep-imports -- It has no top-level export.
import 'react-native/Libraries/Core/setUpXHR';
import {createNativeState} from './state';

const LOOPBACK_HOSTNAME = '127.0.0.1';

/**
 * Requests for 127.0.0.1 go through Node's http; any other host fails to resolve
 * without opening a socket. `cookie` is sent when `withCredentials` is true.
 */
export const nativeNetwork = createNativeState(() => ({
  isConnected: true,
  cookie: 'visitor=1',
  requestedUrls: [],
  receivedLength: 0,
}));

const closeCallbacksById = new Map();
let lastRequestId = 0;

const startRequest = (requestId, options) => {
  const {method, incrementalUpdates, timeout, withCredentials} = options;
  const headers = withCredentials
    ? {...options.headers, cookie: nativeNetwork.cookie}
    : options.headers;
  let request;
  let timer;

  const isOpen = () => closeCallbacksById.has(requestId);

  const emitEvent = (name, ...values) =>
    DeviceEventEmitter.emit(name, [requestId, ...values]);

  const closeRequest = () => {
    closeCallbacksById.delete(requestId);
    clearTimeout(timer);
    request?.destroy();
  };

  const completeRequest = (errorMessage = null, isTimeout = false) => {
    if (isOpen()) {
      closeRequest();
      emitEvent('didCompleteNetworkResponse', errorMessage, isTimeout);
    }
  };

  const restartTimer = () => {
    clearTimeout(timer);
    if (timeout > 0) {
      timer = setTimeout(() => completeRequest('Timed out', true), timeout);
    }
  };

  const readResponse = (response, url) => {
    const total = Number(response.headers['content-length'] ?? -1);
    let body = '';
    emitEvent(
      'didReceiveNetworkResponse',
      response.statusCode,
      response.headers,
      url,
    );
    response.setEncoding('utf8');
    response.on('error', error => completeRequest(error.message));
    response.on('data', text => {
      if (!isOpen()) {
        return;
      }
      body += text;
      nativeNetwork.receivedLength += text.length;
      // The timeout limits idle time on iOS and total time on Android.
      if (Platform.OS === 'ios') {
        restartTimer();
      }
      if (incrementalUpdates) {
        // Android's byte count does not advance for a text response.
        const loaded = Platform.select({android: 0, ios: body.length});
        emitEvent('didReceiveNetworkIncrementalData', text, loaded, total);
      }
    });
    response.on('end', () => {
      if (!incrementalUpdates) {
        emitEvent('didReceiveNetworkData', body);
      }
      completeRequest();
    });
  };

  const openConnection = url => {
    const {hostname} = new URL(url);
    if (!nativeNetwork.isConnected || hostname !== LOOPBACK_HOSTNAME) {
      completeRequest(`Unable to resolve host "${hostname}"`);
    }
    if (!isOpen()) {
      return;
    }
    request = http.request(url, {method, headers, agent: false}, response => {
      if (response.headers.location) {
        response.resume();
        openConnection(new URL(response.headers.location, url).href);
      } else {
        readResponse(response, url);
      }
    });
    request.on('error', error => completeRequest(error.message));
    request.end();
  };

  nativeNetwork.requestedUrls.push(options.url);
  closeCallbacksById.set(requestId, closeRequest);
  restartTimer();
  // XMLHttpRequest ignores events until sendRequest has returned its id.
  Promise.resolve(options.url)
    .then(openConnection)
    .catch(error => completeRequest(error.message));
};

NativeModules.Networking = {
  sendRequest: Platform.select({
    android: (
      method,
      url,
      requestId,
      headerEntries,
      data,
      responseType,
      incrementalUpdates,
      timeout,
      withCredentials,
    ) =>
      startRequest(requestId, {
        method,
        url,
        headers: Object.fromEntries(headerEntries),
        incrementalUpdates,
        timeout,
        withCredentials,
      }),
    ios: (options, onRequestId) => {
      lastRequestId += 1;
      startRequest(lastRequestId, options);
      onRequestId(lastRequestId);
    },
  }),
  abortRequest: requestId => closeCallbacksById.get(requestId)?.(),
  addListener: () => {},
  removeListeners: () => {},
};

NativeModules.RNCNetInfo = {
  // Only Android reports reachability; without it NetInfo sends its own request.
  getCurrentState: async () => ({
    type: nativeNetwork.isConnected ? 'wifi' : 'none',
    isConnected: nativeNetwork.isConnected,
    isInternetReachable: Platform.select({android: nativeNetwork.isConnected}),
  }),
  configure: () => {},
  addListener: () => {},
  removeListeners: () => {},
};
