import {screen} from '@testing-library/react-native';
import {buildContact} from '~dev/fakes';
import {buildPhones, buildTradie} from '~dev/samples/builders';
import {
  AISHA_CONTACT,
  DAVE_CONTACT,
  fillFields,
  getControl,
  getTitle,
  listHeadings,
  openContacts,
  pressControl,
  queryControl,
  resumeApp,
  SAM,
} from '../support/app';

describe('states', () => {
  it('shows progress while contacts load', async () => {
    await openContacts({delayMs: 5000});

    expect(screen.getByRole('progressbar')).toHaveAccessibleName(
      'Reading your contacts…',
    );
  });

  it.each([
    ['Allow access to contacts', {requestResult: 'denied'}],
    ['No contacts shared', {access: 'limited', contacts: []}],
    ['No contacts on this phone', {contacts: []}],
    ["Couldn't read your contacts", {shouldFail: true}],
  ])('offers manual entry under "%s"', async (heading, contactOptions) => {
    await openContacts(contactOptions);
    expect(listHeadings()).toContain(heading);

    await pressControl('Enter manually');

    expect(getTitle()).toBe('New tradie');
  });

  it('lists contacts after access is granted in system Settings', async () => {
    const app = await openContacts({access: 'denied'});
    app.contacts.access = 'granted';

    await resumeApp();

    expect(screen.getAllByRole('checkbox')).toHaveLength(2);
  });

  it('does not prompt again on returning without access', async () => {
    const app = await openContacts({access: 'denied'});
    jest.spyOn(app.contacts, 'readContacts');

    await resumeApp();

    expect(app.contacts.readContacts).not.toHaveBeenCalled();
  });

  it('links to system Settings when access is limited', async () => {
    const app = await openContacts({access: 'limited'});

    await pressControl('Open Settings');

    expect(app.links.settingsOpenCount).toBe(1);
  });

  it('keeps the selection when limited access is widened', async () => {
    const app = await openContacts({
      access: 'limited',
      contacts: [DAVE_CONTACT],
    });
    await pressControl('Dave Sparky');
    app.contacts.contacts = [AISHA_CONTACT, DAVE_CONTACT];

    await resumeApp();

    expect(getControl('Aisha Karim')).not.toBeChecked();
    expect(getControl('Dave Sparky')).toBeChecked();
  });

  it('lists contacts when a retry succeeds', async () => {
    const app = await openContacts({shouldFail: true});
    app.contacts.shouldFail = false;

    await pressControl('Try again');

    expect(screen.getAllByRole('checkbox')).toHaveLength(2);
  });
});

describe('the list', () => {
  it('disables Next until a contact is selected', async () => {
    await openContacts();

    expect(getControl('Next')).toBeDisabled();
  });

  it('disables a contact with no phone or email', async () => {
    await openContacts({contacts: [buildContact({givenName: 'Chris'})]});

    expect(getControl('Chris, No phone or email')).toBeDisabled();
  });

  it('disables a contact that is already added', async () => {
    await openContacts({}, [
      buildTradie({
        name: 'Dave Sparky',
        sourceContactId: DAVE_CONTACT.recordID,
      }),
    ]);

    expect(
      screen.getByRole('checkbox', {name: /Already added/}),
    ).toBeDisabled();
  });

  it('marks a contact whose number is saved as a possible duplicate', async () => {
    await openContacts({}, [{...SAM, phones: buildPhones('+61 491 570 157')}]);

    expect(getControl('Dave Sparky')).toHaveTextContent(
      /Possible duplicate of Sam Reed/,
    );
  });

  it('keeps the selection across a search', async () => {
    await openContacts();
    await pressControl('Aisha Karim');

    await fillFields({'Search contacts': 'sparky dave'});
    await pressControl('Dave Sparky');

    expect(queryControl('Aisha Karim')).not.toBeOnTheScreen();
    expect(screen.getByText('2 selected')).toBeVisible();
  });

  it('offers to show all contacts when nothing matches', async () => {
    await openContacts();
    await fillFields({'Search contacts': 'zebedee'});

    await pressControl('Show all contacts');

    expect(screen.getAllByRole('checkbox')).toHaveLength(2);
  });
});
