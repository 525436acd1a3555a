import { canOpenURL, openURL } from 'expo-linking';

/** `phone` is a dial string: digits with an optional leading +. */
export const dialer = {
  // iOS rejects, in place of answering false, unless tel is in LSApplicationQueriesSchemes.
  canCall: (phone) => canOpenURL(`tel:${phone}`).catch(() => false),

  /** iOS asks once more and may reject on Cancel, so the result does not say whether a call began. */
  openDialer: (phone) => openURL(`tel:${phone}`),
};
