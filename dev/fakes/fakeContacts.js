let contactCount = 0;

/**
 * Returns a react-native-contacts record with the fields that both platforms
 * report. Android adds `displayName` and `note`, and its strings can be null.
 */
export const buildContact = fields => {
  contactCount += 1;
  return {
    recordID: `contact-${contactCount}`,
    givenName: '',
    middleName: '',
    familyName: '',
    company: '',
    jobTitle: '',
    phoneNumbers: [],
    emailAddresses: [],
    urlAddresses: [],
    postalAddresses: [],
    imAddresses: [],
    hasThumbnail: false,
    ...fields,
  };
};

/** `requestResult` is the user's answer to the permission prompt. */
export const createFakeContacts = ({
  contacts = [],
  access = 'undetermined',
  requestResult = 'granted',
  shouldFail = false,
  delayMs = 0,
} = {}) => {
  const isReadable = () => ['granted', 'limited'].includes(fake.access);

  const fake = {
    contacts,
    access,
    requestResult,
    shouldFail,

    hasAccess: async () => isReadable(),

    readContacts: async () => {
      if (fake.access === 'undetermined') {
        fake.access = fake.requestResult;
      }
      if (!isReadable()) {
        return {access: 'denied', contacts: []};
      }
      if (delayMs > 0) {
        await new Promise(resolve => setTimeout(resolve, delayMs));
      }
      if (fake.shouldFail) {
        throw new Error('Contacts read failed: shouldFail is true');
      }
      return {access: fake.access, contacts: [...fake.contacts]};
    },
  };
  return fake;
};
