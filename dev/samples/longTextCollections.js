import {MAX_LENGTH} from '~domain/limits';
import {createSampleCollections} from './sampleCollections';

const fillText = (text, length) => `${''.padEnd(length - 1, `${text} `)}.`;

const LONG_NOTES = fillText(
  'Prefers early starts and needs the side gate unlocked the night before.',
  MAX_LENGTH.notes,
);

const LONG_TRADIE_FIELDS = {
  name: fillText(
    'Sam Bartholomew Featherstonehaugh-Reed and his apprentice Maximilian',
    MAX_LENGTH.name,
  ),
  businessName:
    'Harbourside Plumbing, Gasfitting, Drainage and Heritage Restoration Pty Ltd',
  tradeIds: [
    'glazier',
    'plumber',
    'air-conditioning',
    'pest-control',
    'landscaper',
    'handyman',
  ],
  phones: [
    {label: 'Mobile', number: '+61 491 574 632'},
    {label: 'Work', number: '(02) 5550 1234 ext. 204'},
    {label: 'After hours', number: '1800 160 401'},
  ],
  email:
    'accounts.and.bookings.department@harbourside-plumbing-and-drainage.example',
  website:
    'https://harbourside-plumbing-and-drainage.example/services/heritage-restoration',
  address:
    'Unit 14, Building C, 220-236 Old Northern Tallowwood Road, Newtown NSW 2042',
  notes: LONG_NOTES,
};

const LONG_TITLE = fillText(
  'Replace hot water system and reline the stormwater drain to the street',
  MAX_LENGTH.title,
);

const LONG_JOB_FIELDS = {
  title: LONG_TITLE,
  costCents: 123456789,
  description: LONG_NOTES,
  qualityNote: LONG_NOTES,
  siteName: 'The old weatherboard cottage behind the Wattle Street warehouse',
};

/** Returns the sample data with one tradie's records at their length limits. */
export const createLongTextCollections = now => {
  const collections = createSampleCollections(now);
  const assignWhere = (name, key, value, fields) =>
    collections[name].map(record =>
      record[key] === value ? {...record, ...fields} : record,
    );

  return {
    ...collections,
    trades: assignWhere('trades', 'id', 'glazier', {
      name: 'Heritage leadlight and stained glasswork',
    }),
    tradies: assignWhere('tradies', 'id', 'sam', LONG_TRADIE_FIELDS),
    jobs: assignWhere('jobs', 'tradieId', 'sam', LONG_JOB_FIELDS),
    reminders: assignWhere('reminders', 'tradieId', 'sam', {title: LONG_TITLE}),
  };
};
