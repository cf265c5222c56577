import {buildContact} from '../fakes/fakeContacts';

// Columns: givenName, familyName, company, phone number, email.
const SAMPLE_CONTACT_ROWS = [
  ['Aisha', 'Karim', '', '0491 570 006'],
  ['Bill', 'the Tiler', '', '0491 570 156'],
  ['Chris', 'Nguyen', ''],
  ['Dave', 'Sparky', '', '0491 570 157'],
  ['Ella', 'Moore', '', null, 'ella@example.com'],
  ['Farid', 'Haddad', 'Ridgeline Roofing', '0491 570 158'],
  ['Jo', 'Walsh', '', '0491 570 159'],
  ['Kim', 'Baker', '', '0491 570 110'],
  ['Sam', 'Plumber', '', '+61 491 574 632'],
];

export const SAMPLE_CONTACTS = SAMPLE_CONTACT_ROWS.map(
  ([givenName, familyName, company, number, email]) =>
    buildContact({
      recordID: givenName.toLowerCase(),
      givenName,
      familyName,
      company,
      phoneNumbers: number ? [{label: 'mobile', number}] : [],
      emailAddresses: email ? [{label: 'home', email}] : [],
    }),
);
