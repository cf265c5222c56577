import {nativeNetwork, resetNativeFakes} from '../support/native';
import {once} from 'node:events';
import {DeviceEventEmitter} from 'react-native';
import {MAX_PAGE_LENGTH} from '~domain/limits';
import {createPageService} from '~services/pageService';
import {startHttpServer} from '../support/native/httpServer';

const EXAMPLE_JSON =
  '{"@type":"Plumber","name":"Harbourside Plumbing","telephone":"0400 000 111","url":"https://example.com","address":{"addressLocality":"Newtown"}}';
const EXAMPLE_PAGE = `<script type="application/ld+json">${EXAMPLE_JSON}</script>`;
const LARGE_PAGE = EXAMPLE_PAGE.padEnd(5 * 1024 * 1024, '<p>Drains</p>');
const MAX_SOCKET_CHUNK_LENGTH = 64 * 1024;

const ROUTES = {
  '/': response => response.end(EXAMPLE_PAGE),
  '/json': response =>
    response.setHeader('Content-Type', 'application/json').end(EXAMPLE_JSON),
  '/empty': response => response.end(),
  '/redirect': response => response.writeHead(301, {Location: '/'}).end(),
  '/400': response => response.writeHead(400).end(EXAMPLE_PAGE),
  '/404': response => response.writeHead(404).end(EXAMPLE_PAGE),
  '/500': response => response.writeHead(500).end(EXAMPLE_PAGE),
  '/large': response => response.end(LARGE_PAGE),
  '/large-404': response => response.writeHead(404).end(LARGE_PAGE),
  '/pending': () => {},
};

const pages = createPageService();

let server;

const fetchPath = (path, options) =>
  pages.fetchPage(`${server.origin}${path}`, options);

/** Starts a fetch whose response the test writes. */
const startPendingFetch = async options => {
  const resultPromise = fetchPath('/pending', options);
  return {resultPromise, response: await server.waitForResponse()};
};

/** Resolves when the XMLHttpRequest has received `text`. */
const sendChunk = (response, text) =>
  new Promise(resolve => {
    const subscription = DeviceEventEmitter.addListener(
      'didReceiveNetworkIncrementalData',
      () => {
        subscription.remove();
        resolve();
      },
    );
    response.write(text);
  });

const sendChunkEachSecond = async (response, chunkCount) => {
  for (let index = 0; index < chunkCount; index += 1) {
    await sendChunk(response, 'x');
    await jest.advanceTimersByTimeAsync(1000);
  }
};

beforeEach(async () => {
  jest.useFakeTimers();
  resetNativeFakes();
  server = await startHttpServer(({url}, response) => ROUTES[url](response));
});

afterEach(async () => {
  await server.close();
  jest.useRealTimers();
});

describe('request', () => {
  it('is one GET', async () => {
    await fetchPath('/');

    expect(server.requests.map(({method}) => method)).toEqual(['GET']);
  });

  it('has no cookies', async () => {
    await fetchPath('/');

    expect(server.requests[0].headers.cookie).toBeUndefined();
  });

  it('asks for uncached HTML', async () => {
    await fetchPath('/');

    expect(server.requests[0].headers).toMatchObject({
      accept: expect.stringMatching(/^text\/html/),
      'cache-control': 'no-store',
    });
  });

  it('is not followed by a NetInfo reachability request', async () => {
    await pages.fetchPage('https://mistyped.invalid/');
    await jest.advanceTimersByTimeAsync(120_000);

    expect(nativeNetwork.requestedUrls).toEqual(['https://mistyped.invalid/']);
  });
});

describe('response', () => {
  it.each([
    ['the example page', '/', EXAMPLE_PAGE],
    ['the target of a redirect', '/redirect', EXAMPLE_PAGE],
    ['a JSON body as text', '/json', EXAMPLE_JSON],
    ['an empty body', '/empty', ''],
  ])('loads %s', async (title, path, html) => {
    expect(await fetchPath(path)).toEqual({status: 'loaded', html});
  });

  it.each([400, 404, 500])('fails for HTTP status %i', async status => {
    expect(await fetchPath(`/${status}`)).toEqual({
      status: 'failed',
      cause: new Error(`HTTP status ${status}`),
    });
  });
});

describe('5 MB body', () => {
  it('is cut to its first 2 MB', async () => {
    expect(await fetchPath('/large')).toEqual({
      status: 'loaded',
      html: LARGE_PAGE.slice(0, MAX_PAGE_LENGTH),
    });
  });

  it('stops downloading within one chunk of the limit', async () => {
    await fetchPath('/large');

    expect(nativeNetwork.receivedLength).toBeLessThanOrEqual(
      MAX_PAGE_LENGTH + MAX_SOCKET_CHUNK_LENGTH,
    );
  });

  it('fails when its HTTP status is 404', async () => {
    expect((await fetchPath('/large-404')).status).toBe('failed');
  });
});

describe('connection', () => {
  it('fails when it is refused', async () => {
    await server.close();

    expect((await fetchPath('/')).status).toBe('failed');
  });

  it('fails when it closes before the end of the body', async () => {
    const {resultPromise, response} = await startPendingFetch();
    await sendChunk(response, '<html>');

    response.destroy();

    expect((await resultPromise).status).toBe('failed');
  });

  it.each(['https://mistyped.invalid/', 'not a url', ''])(
    'fails for the URL %j',
    async url => {
      expect((await pages.fetchPage(url)).status).toBe('failed');
    },
  );

  it('is reported as offline when the phone has no network', async () => {
    nativeNetwork.isConnected = false;

    expect((await fetchPath('/')).status).toBe('offline');
  });
});

describe('timeout', () => {
  it('allows a slow body that ends after 9 seconds', async () => {
    const {resultPromise, response} = await startPendingFetch();

    await sendChunkEachSecond(response, 9);
    response.end();

    expect(await resultPromise).toEqual({status: 'loaded', html: 'xxxxxxxxx'});
  });

  it('fails a slow body that is still arriving after 10 seconds', async () => {
    const {resultPromise, response} = await startPendingFetch();

    await sendChunkEachSecond(response, 10);
    response.end();

    expect(await resultPromise).toEqual({
      status: 'failed',
      cause: new Error('Request exceeded the timeout of 10000 ms'),
    });
  });

  it('fails when the server sends nothing for 10 seconds', async () => {
    const {resultPromise} = await startPendingFetch();

    await jest.advanceTimersByTimeAsync(10_000);

    expect((await resultPromise).status).toBe('failed');
  });
});

describe('signal', () => {
  it('makes the result aborted', async () => {
    const controller = new AbortController();
    const {resultPromise} = await startPendingFetch({
      signal: controller.signal,
    });

    controller.abort();

    expect((await resultPromise).status).toBe('aborted');
  });

  it('closes the connection', async () => {
    const controller = new AbortController();
    const {response} = await startPendingFetch({signal: controller.signal});

    controller.abort();
    await once(response, 'close');

    expect(response.destroyed).toBe(true);
  });

  it('prevents the request when it is already aborted', async () => {
    const controller = new AbortController();
    controller.abort();

    await fetchPath('/', {signal: controller.signal});

    expect(nativeNetwork.requestedUrls).toEqual([]);
  });
});
