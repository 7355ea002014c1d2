/** The auto-renewing subscription's id in both App Store Connect and the Play Console. */
export const PREMIUM_PRODUCT_ID = "app.cuewren.premium.monthly";
