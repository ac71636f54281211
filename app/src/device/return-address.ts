import { SIGN_IN_RETURN_PATH } from '@hjs/domain/links';
import { createURL } from 'expo-linking';

/** Where an issuer sends the browser after platform sign-in: `healthcarejobs://sign-in-return`. */
export const returnAddress = () => createURL(SIGN_IN_RETURN_PATH.slice(1));
