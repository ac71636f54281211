/** The URL scheme that opens the installed app. */
export const APP_SCHEME = 'healthcarejobs';

/** Also the `url` of a message's notification. */
export const conversationPath = (id: string) => `/conversations/${id}`;

/** Also the `url` of a digest's notification. */
export const savedSearchPath = (id: string) => `/searches/${id}`;
