import { SIGN_IN_RETURN_PATH } from '@hjs/domain/links';
import { maybeCompleteAuthSession } from 'expo-web-browser';

// In the sign-in popup, this hands the issuer's answer to the page that opened it.
maybeCompleteAuthSession();

export const returnAddress = () => `${window.location.origin}/app${SIGN_IN_RETURN_PATH}`;
