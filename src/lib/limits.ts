export const MAX_CENTS = 9_999_999_999;

export const MIN_QUANTITY = 1;
export const MAX_QUANTITY = 1_000_000;

export const MIN_PHONE_LENGTH = 5;
export const MAX_PHONE_LENGTH = 20;

/** Maximum length of each text field, in Unicode code points. */
export const MAX_LENGTHS = {
  name: 50,
  goods: 100,
  address: 200,
  deliveryMethod: 50,
  note: 500,
  tag: 30,
  text: 5_000,
} as const;
