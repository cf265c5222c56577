import {addDays} from 'date-fns/addDays';
import {createInitialCollections} from '~domain/collections';
import {toLocalDate} from '~domain/dates';
import {BUILT_IN_TRADES} from '~domain/trades';
import {buildContact} from '../fakes/fakeContacts';
import {createRandom} from './random';

const JOBS_PER_TRADIE = 5;
const TRADIES_PER_REMINDER = 5;
const HISTORY_DAYS = 8 * 365;

const GIVEN_NAMES =
  'adam Aisha Ben Carla Chloé Dev Émile Eve Farid Grace Hamish Ivy Jo Kim Łukasz Marco Mia Noor Oscar Priya Quinn Rosa Sam Søren Tom Uma Vic Wei Yusuf Zoë'.split(
    ' ',
  );
const FAMILY_NAMES =
  "Aziz Baker Chen D’Souza Evans Fischer García Haddad Ito Jones Karim Lin Müller Nguyen Núñez O'Brien Okafor Patel Reed Rossi Silva Torres Vella Walsh Young".split(
    ' ',
  );
const BUSINESS_SUFFIXES = ['& Sons', 'Services', 'Group', 'Contracting'];
const SUBURBS = ['Newtown', 'Ashfield', 'Manly', 'Ryde', 'Bondi', 'Penrith'];
const STREETS = ['Wattle St', 'Tallow Lane', 'Harbour Rd', 'Slate Ave'];
const JOB_VERBS = ['Replace', 'Repair', 'Install', 'Service', 'Inspect'];
const JOB_OBJECTS =
  'hot water system,gutters,downlights,back deck,shower screen,split system,front fence,switchboard,roof tiles,kitchen sink'.split(
    ',',
  );
const NOTE_WORDS =
  'tidy punctual quoted early late friendly recommended invoice weekend cash apprentice ladder gate parking careful dear fair quick messy thorough'.split(
    ' ',
  );

const generateList = (length, generateItem) =>
  Array.from({length}, generateItem);

const generateSentence = (random, maxWordCount) =>
  `${generateList(1 + random.nextInteger(maxWordCount), () =>
    random.nextItem(NOTE_WORDS),
  ).join(' ')}.`;

const generatePhones = random =>
  generateList(1 + random.nextInteger(2), () => ({
    label: 'Mobile',
    number: `${random.nextItem(['04', '+61 4'])}${[2, 3, 3]
      .map(length => random.nextDigits(length))
      .join(' ')}`,
  }));

const generateBase = (random, date) => ({
  id: random.nextUuid(),
  createdAt: date.toISOString(),
  updatedAt: date.toISOString(),
});

const generateTradie = (random, now) => {
  const familyName = random.nextItem(FAMILY_NAMES);
  const hostname = `trade${random.nextDigits(5)}.example`;
  return {
    ...generateBase(random, addDays(now, -random.nextInteger(HISTORY_DAYS))),
    name: `${random.nextItem(GIVEN_NAMES)} ${random.nextItem(
      FAMILY_NAMES,
    )}-${familyName}`,
    businessName: random.nextBoolean(80)
      ? `${familyName} ${random.nextItem(BUSINESS_SUFFIXES)}`
      : null,
    tradeIds: [
      ...new Set(
        generateList(
          random.nextItem([0, 1, 1, 1, 1, 1, 2, 3]),
          () => random.nextItem(BUILT_IN_TRADES).id,
        ),
      ),
    ],
    phones: generatePhones(random),
    email: random.nextBoolean(60) ? `office@${hostname}` : null,
    website: random.nextBoolean(40) ? `https://${hostname}` : null,
    address: `${1 + random.nextInteger(200)} ${random.nextItem(
      STREETS,
    )}, ${random.nextItem(SUBURBS)}`,
    notes: random.nextBoolean(70) ? generateSentence(random, 50) : '',
    isFavourite: random.nextInteger(2000) === 0,
    sourceType: 'manual',
    sourceContactId: null,
    sourceUrl: null,
  };
};

const generateJob = (random, now, tradies) => {
  const date = addDays(now, -random.nextInteger(HISTORY_DAYS));
  return {
    ...generateBase(random, date),
    tradieId: random.nextItem(tradies).id,
    date: toLocalDate(date),
    title: `${random.nextItem(JOB_VERBS)} ${random.nextItem(JOB_OBJECTS)}`,
    description: random.nextBoolean(40) ? generateSentence(random, 20) : null,
    costCents: random.nextBoolean(85) ? random.nextInteger(400000) : null,
    rating: random.nextBoolean(75) ? 1 + random.nextInteger(5) : null,
    qualityNote: random.nextBoolean(40) ? generateSentence(random, 12) : null,
    siteName: random.nextBoolean(60)
      ? `${1 + random.nextInteger(9)} ${random.nextItem(STREETS)}`
      : null,
    warrantyEndDate: random.nextBoolean(20)
      ? toLocalDate(addDays(date, 730))
      : null,
  };
};

const generateReminder = (random, now, tradies) => {
  const dueDate = addDays(now, random.nextInteger(400) - 10);
  return {
    ...generateBase(random, now),
    title: `Check ${random.nextItem(JOB_OBJECTS)}`,
    tradieId: random.nextBoolean(90) ? random.nextItem(tradies).id : null,
    dueAt: `${toLocalDate(dueDate)}T09:00:00`,
    repeat: random.nextItem(['none', 'quarterly', 'sixMonthly', 'yearly']),
    repeatDayOfMonth: dueDate.getDate(),
    status: random.nextBoolean(90) ? 'upcoming' : 'done',
  };
};

/** Returns valid collections with five jobs per tradie and one reminder per five tradies. */
export const generateCollections = ({tradieCount, now, seed = 1}) => {
  const random = createRandom(seed);
  const {trades, settings} = createInitialCollections();
  const tradies = generateList(tradieCount, () => generateTradie(random, now));
  return {
    tradies,
    trades,
    jobs: generateList(tradieCount * JOBS_PER_TRADIE, () =>
      generateJob(random, now, tradies),
    ),
    reminders: generateList(tradieCount / TRADIES_PER_REMINDER, () =>
      generateReminder(random, now, tradies),
    ),
    settings: {...settings, lastExportedAt: now.toISOString()},
  };
};

export const generateContacts = ({contactCount, seed = 2}) => {
  const random = createRandom(seed);
  return generateList(contactCount, () =>
    buildContact({
      recordID: random.nextUuid(),
      givenName: random.nextItem(GIVEN_NAMES),
      familyName: random.nextItem(FAMILY_NAMES),
      phoneNumbers: random.nextBoolean(90) ? generatePhones(random) : [],
    }),
  );
};
