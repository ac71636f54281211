/** An error of the app's own whose message is written for the user. */
export class UserError extends Error {}
