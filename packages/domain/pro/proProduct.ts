/** The non-consumable product's id, the same in App Store Connect and the Play Console. */
export const PRO_PRODUCT_ID = "app.shuttertick.pro";
