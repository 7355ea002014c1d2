/** The app store's subscription billing. */
export type Billing = object;
