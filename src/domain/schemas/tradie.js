import {z} from 'zod';
import {isValidEmail} from '../email';
import {MAX_LENGTH, MAX_PHONE_COUNT} from '../limits';
import {getPhoneDigits} from '../phone';
import {normalizeWebsiteUrl} from '../website';
import {
  createDefaulted,
  createOptional,
  createOptionalText,
  createRequiredText,
  idSchema,
  timestampSchema,
} from './fields';

export const phoneSchema = z.object({
  label: createDefaulted(createOptionalText(MAX_LENGTH.phoneLabel), 'Other'),
  number: createRequiredText(
    MAX_LENGTH.phoneNumber,
    'Enter a phone number',
  ).refine(
    number => getPhoneDigits(number) !== '',
    'Enter a number with digits',
  ),
});

const emailSchema = z
  .string()
  .trim()
  .refine(isValidEmail, 'Enter an email like name@example.com');

const websiteSchema = z
  .string()
  .transform(normalizeWebsiteUrl)
  .pipe(
    z
      .string('Enter a web address like example.com')
      .max(MAX_LENGTH.website, 'That address is too long'),
  );

/** The fields that the user edits. */
export const tradieFieldsSchema = z.object({
  name: createRequiredText(MAX_LENGTH.name, 'Name is required'),
  businessName: createOptionalText(MAX_LENGTH.businessName),
  tradeIds: createDefaulted(z.array(idSchema), []).transform(tradeIds => [
    ...new Set(tradeIds),
  ]),
  phones: createDefaulted(z.array(phoneSchema).max(MAX_PHONE_COUNT), []),
  email: createOptional(emailSchema),
  website: createOptional(websiteSchema),
  address: createOptionalText(MAX_LENGTH.address),
  notes: createDefaulted(createOptionalText(MAX_LENGTH.notes), ''),
});

export const tradieSchema = z.object({
  id: idSchema,
  ...tradieFieldsSchema.shape,
  isFavourite: createDefaulted(z.boolean(), false),
  sourceType: createDefaulted(z.enum(['manual', 'contacts', 'web']), 'manual'),
  sourceContactId: createOptional(z.string()),
  sourceUrl: createOptional(z.string()),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
