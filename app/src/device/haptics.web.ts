/** Browsers have no haptics worth the name. */
export const haptics = { tap: () => undefined, success: () => undefined };
