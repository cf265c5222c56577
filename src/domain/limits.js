/** Maximum field lengths, in UTF-16 code units. */
export const MAX_LENGTH = {
  name: 80,
  businessName: 120,
  tradeName: 40,
  phoneLabel: 40,
  phoneNumber: 40,
  email: 254,
  website: 2000,
  address: 300,
  notes: 5000,
  title: 100,
  siteName: 80,
  currencySymbol: 5,
};

export const MAX_PHONE_COUNT = 3;

// 999,999,999.99 keeps the total of 90,000 jobs a safe integer.
export const MAX_COST_CENTS = 99_999_999_999;

export const MAX_BACKUP_BYTES = 100 * 1024 * 1024;

export const MAX_PAGE_LENGTH = 2 * 1024 * 1024;
