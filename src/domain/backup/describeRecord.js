import {collapseWhitespace, truncateText} from '../text';

// Every string in this file is user text.

const MAX_LABEL_LENGTH = 100;

const RECORD_TYPES = {
  tradies: {noun: 'tradie', labelField: 'name'},
  trades: {noun: 'trade', labelField: 'name'},
  jobs: {noun: 'job', labelField: 'title'},
  reminders: {noun: 'reminder', labelField: 'title'},
};

// Other fields, such as `rating`, are displayed under their own names.
const FIELD_LABELS = {
  backupPromptDismissedAt: 'backup prompt date',
  businessName: 'business name',
  costCents: 'cost',
  createdAt: 'date added',
  currencySymbol: 'currency symbol',
  defaultReminderHour: 'default reminder time',
  dueAt: 'due date',
  hasSeenHibernationNotice: 'reminder notice setting',
  id: 'ID',
  isBuiltIn: 'trade type',
  isFavourite: 'favourite setting',
  lastExportedAt: 'last export date',
  notes: 'note',
  phones: 'phone number',
  qualityNote: 'quality note',
  repeat: 'repeat setting',
  repeatDayOfMonth: 'repeat day',
  schemaVersion: 'version number',
  siteName: 'site',
  sortOrder: 'list position',
  sourceContactId: 'contact link',
  sourceType: 'source',
  sourceUrl: 'source website',
  tradeIds: 'trade',
  tradieId: 'tradie',
  updatedAt: 'date changed',
  warrantyEndDate: 'warranty date',
};

/** Returns a sentence subject: the record's name or title, else its position. */
export const describeRecord = (collectionName, record, index) => {
  const {noun, labelField} = RECORD_TYPES[collectionName];
  const value = record?.[labelField];
  const label = typeof value === 'string' ? collapseWhitespace(value) : '';
  if (label === '') {
    return `The ${noun} at position ${index + 1}`;
  }
  return label.length > MAX_LABEL_LENGTH
    ? `The ${noun} “${truncateText(label, MAX_LABEL_LENGTH)}…”`
    : `The ${noun} “${label}”`;
};

/** Returns the rest of the sentence for a zod `issue` in `record`. */
export const describeIssue = (issue, record) => {
  const [field] = issue.path;
  if (field === undefined) {
    return 'is damaged';
  }
  const label = FIELD_LABELS[field] ?? field;
  if ((record[field] ?? '') === '') {
    return `has no ${label}`;
  }
  if (issue.code === 'too_big' && issue.origin === 'array') {
    return `has more than ${issue.maximum} ${label}s`;
  }
  if (issue.code === 'too_big' && issue.origin === 'string') {
    return `has more than ${issue.maximum} characters in its ${label}`;
  }
  return `has an invalid ${label}`;
};
