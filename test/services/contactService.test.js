import {nativeContacts, resetNativeFakes} from '../support/native';
import {Platform} from 'react-native';
import {createContactService} from '~services/contactService';
import {buildContact} from '../../dev/fakes/fakeContacts';

const RECORDS = [buildContact({givenName: 'Sam', familyName: 'Reed'})];

const READABLE_STATUSES = Platform.select({
  android: [{status: 'authorized', access: 'granted'}],
  ios: [
    {status: 'authorized', access: 'granted'},
    {status: 'limited', access: 'limited'},
  ],
});

const contacts = createContactService();

beforeEach(() => {
  resetNativeFakes();
  nativeContacts.contacts = RECORDS;
});

describe('readContacts', () => {
  it.each(READABLE_STATUSES)(
    'returns the records when the prompt result is $status',
    async ({status, access}) => {
      nativeContacts.promptResult = status;

      expect(await contacts.readContacts()).toEqual({
        access,
        contacts: RECORDS,
      });
    },
  );

  it('returns no records when the prompt result is denied', async () => {
    nativeContacts.promptResult = 'denied';

    expect(await contacts.readContacts()).toEqual({
      access: 'denied',
      contacts: [],
    });
  });

  it('rejects when the read fails', async () => {
    nativeContacts.shouldFail = true;

    await expect(contacts.readContacts()).rejects.toThrow('unavailable');
  });
});

describe('hasAccess', () => {
  it.each(READABLE_STATUSES)('returns true for $status', async ({status}) => {
    nativeContacts.status = status;

    expect(await contacts.hasAccess()).toBe(true);
  });

  it('returns false without a prompt after a denial', async () => {
    nativeContacts.status = 'denied';

    expect(await contacts.hasAccess()).toBe(false);
    expect(nativeContacts.promptCount).toBe(0);
  });
});
