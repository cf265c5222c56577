import {z} from 'zod';

// Messages in the schemas are shown to the user, under the form field.

const createText = maxLength =>
  z.string().trim().max(maxLength, `Use ${maxLength} characters or fewer`);

export const createRequiredText = (maxLength, emptyMessage) =>
  createText(maxLength).min(1, emptyMessage);

const isBlank = value =>
  value === undefined || (typeof value === 'string' && value.trim() === '');

/** Wraps `schema` so that an absent, null or blank value parses to null. */
export const createOptional = schema =>
  z.preprocess(value => (isBlank(value) ? null : value), schema.nullable());

export const createOptionalText = maxLength =>
  createOptional(createText(maxLength));

/** Wraps `schema` so that an absent, null or blank value parses to `defaultValue`. */
export const createDefaulted = (schema, defaultValue) =>
  createOptional(schema).transform(value => value ?? defaultValue);

export const idSchema = z.string().min(1);

export const localDateSchema = z.iso.date();

const UTC_WITH_MILLISECONDS = /\.\d{3}Z$/;

/** Parses to UTC with milliseconds, so that timestamps compare as strings. */
export const timestampSchema = z.iso
  .datetime({offset: true, local: true})
  .transform(text =>
    UTC_WITH_MILLISECONDS.test(text) ? text : new Date(text).toISOString(),
  );
