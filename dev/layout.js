/** The height of the bar below the app. Screenshots crop it. */
export const DEV_BAR_HEIGHT = 24;
