export const APP_NAME = "Almádena";
export const VERSION = "1.0.0";
/** The stores refuse an upload unless this is higher than the last one's. */
export const BUILD_NUMBER = 1;
