import {z} from 'zod';
import {PHONE_LABELS} from '~domain/phone';
import {phoneSchema, tradieFieldsSchema} from '~domain/schemas/tradie';

// A blank row is removed after validation, so errors keep their row index.
const phoneRowsSchema = z
  .array(
    z.preprocess(
      phone => (phone.number.trim() === '' ? null : phone),
      phoneSchema.nullable(),
    ),
  )
  .transform(phones => phones.filter(Boolean));

export const tradieFormSchema = tradieFieldsSchema.extend({
  phones: phoneRowsSchema,
});

export const createPhoneRow = rowIndex => ({
  label: PHONE_LABELS[rowIndex],
  number: '',
});

/** `tradie` may be a record or any subset of its fields. */
export const getTradieFormValues = (tradie = {}) => ({
  name: tradie.name ?? '',
  businessName: tradie.businessName ?? '',
  tradeIds: tradie.tradeIds ?? [],
  phones: tradie.phones?.length ? tradie.phones : [createPhoneRow(0)],
  email: tradie.email ?? '',
  website: tradie.website ?? '',
  address: tradie.address ?? '',
  notes: tradie.notes ?? '',
});
