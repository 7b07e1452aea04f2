/** The app opens at this scheme after a share or a sign-in. */
export const URL_SCHEME = 'flyover';
