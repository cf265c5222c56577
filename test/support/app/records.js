import {buildContact} from '~dev/fakes';
import {buildPhones, buildTradie} from '~dev/samples/builders';

export const SAM = buildTradie({
  id: 'sam',
  name: 'Sam Reed',
  tradeIds: ['plumber'],
  phones: buildPhones('0400 000 111'),
});

export const PRIYA = buildTradie({
  id: 'priya',
  name: 'Priya Nair',
  tradeIds: ['electrician'],
  phones: buildPhones('0400 000 222'),
});

export const AISHA_CONTACT = buildContact({
  givenName: 'Aisha',
  familyName: 'Karim',
  phoneNumbers: [{label: 'mobile', number: '0491 570 006'}],
});

export const DAVE_CONTACT = buildContact({
  givenName: 'Dave',
  familyName: 'Sparky',
  phoneNumbers: [{label: 'mobile', number: '0491 570 157'}],
});
