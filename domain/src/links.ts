/** The URL scheme that opens the installed app. */
export const APP_SCHEME = 'healthcarejobs';

/** Also the `url` of a message's notification. */
export const conversationPath = (id: string) => `/conversations/${id}`;
