import {screen} from '@testing-library/react-native';
import {createFakePages} from '~dev/fakes';
import {SAMPLE_PAGES} from '~dev/samples/samplePages';
import {
  advanceTime,
  doublePressControl,
  fillFields,
  getControl,
  getTitle,
  listAlerts,
  listAnnouncements,
  listTradieNames,
  performSystemBack,
  pressControl,
  readCollection,
  renderApp,
  tapNotification,
} from '../support/app';

const SLOW_RESPONSE_MS = 5000;

let app;

const fetchAddress = async address => {
  await fillFields({'Website address': address});
  await pressControl('Fetch details');
};

beforeEach(async () => {
  const pages = createFakePages({pagesByHostname: SAMPLE_PAGES});
  app = await renderApp({services: {pages}});
  await pressControl('From website');
});

it('says so when there is nothing to paste', async () => {
  await pressControl('Paste');

  expect(listAlerts()).toEqual(['Nothing to paste. Copy a link first.']);
});

it('sends one https request on a double tap', async () => {
  await fillFields({'Website address': 'example.com'});

  await doublePressControl('Fetch details');

  expect(app.pages.requests).toMatchObject([{url: 'https://example.com'}]);
});

describe('a page with details', () => {
  beforeEach(() => fetchAddress('example.com'));

  it('highlights the name, trade, phone, website and address', () => {
    expect(screen.getAllByText('From website')).toHaveLength(5);
  });

  it('is stored with its source on Save', async () => {
    await pressControl('Save tradie');

    expect(await readCollection(app, 'tradies')).toMatchObject([
      {
        name: 'Harbourside Plumbing',
        address: 'Newtown',
        sourceType: 'web',
        sourceUrl: 'https://example.com',
      },
    ]);
  });

  it('leads back to the Directory from the saved tradie', async () => {
    await pressControl('Save tradie', 'Back');

    expect(listTradieNames()).toEqual(['Harbourside Plumbing']);
  });
});

it('opens the form with only the website when a page has no details', async () => {
  await fetchAddress('blank.example');

  expect(screen.getByText('No details found')).toBeVisible();
  expect(screen.getByDisplayValue(/./)).toHaveDisplayValue(
    'https://blank.example',
  );
});

describe('failures', () => {
  it('rejects an invalid address without a request', async () => {
    await fetchAddress('not a url');

    expect(screen.getByText('Check the address')).toBeVisible();
    expect(app.pages.requests).toEqual([]);
  });

  it('shows and announces that a page did not load', async () => {
    await fetchAddress('mistyped.example');

    expect(screen.getByText("Couldn't load that page")).toBeVisible();
    expect(listAnnouncements()).toEqual(["Couldn't load that page"]);
  });

  it('keeps the address on "Enter manually"', async () => {
    await fetchAddress('mistyped.example');

    await pressControl('Enter manually');

    expect(getControl('Website')).toHaveDisplayValue(
      'https://mistyped.example',
    );
  });

  it('loads the page on a retry once online', async () => {
    app.pages.isOffline = true;
    await fetchAddress('example.com');
    app.pages.isOffline = false;

    await pressControl('Try again');

    expect(getControl('Name')).toHaveDisplayValue('Harbourside Plumbing');
  });
});

describe('a slow request', () => {
  beforeEach(async () => {
    app.pages.delayMs = SLOW_RESPONSE_MS;
    await fetchAddress('example.com');
  });

  it('shows progress', () => {
    expect(getControl('Reading the page…')).toBeBusy();
  });

  it('is aborted on leaving the screen', async () => {
    await performSystemBack();

    expect(app.pages.requests[0].signal.aborted).toBe(true);
  });

  it('opens no form over the screen that a notification opened', async () => {
    await tapNotification(app, 'deleted');

    await advanceTime(SLOW_RESPONSE_MS);

    expect(getTitle()).toBe('Reminders');
  });
});

it('asks before closing the form discards the found details', async () => {
  await fetchAddress('example.com');

  await pressControl('Close form');

  expect(getTitle()).toBe('Discard changes?');
});
