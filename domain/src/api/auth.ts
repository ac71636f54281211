import {
  codeGuess,
  codeRequest,
  identityCode,
  identityProof,
  sentCode,
  signedIn,
} from '../schemas/sign-in';
import { endpoint } from './endpoint';

/** Where a browser stops on its way to an issuer and back, if the client goes through the server. */
export const SIGN_IN_START_PATH = '/sign-in/start';
export const SIGN_IN_CALLBACK_PATH = '/sign-in/callback';

export const authApi = {
  requestCode: endpoint({
    method: 'post',
    path: '/auth/code',
    access: 'public',
    summary: 'Email a sign-in code, which replaces an earlier six-digit one',
    body: codeRequest,
    answer: sentCode,
  }),
  verify: endpoint({
    method: 'post',
    path: '/auth/verify',
    access: 'public',
    summary: 'Exchange a code for a session; a new address becomes a candidate',
    body: codeGuess,
    answer: signedIn,
  }),
  platform: endpoint({
    method: 'post',
    path: '/auth/platform',
    access: 'public',
    summary: 'Exchange an identity token, whose nonce claim is the hex SHA-256 of `nonce`, once',
    body: identityProof,
    answer: signedIn,
  }),
  platformCode: endpoint({
    method: 'post',
    path: '/auth/platform/code',
    access: 'public',
    summary: "Exchange an issuer's code, from a sign-in that began at `/sign-in/start`, once",
    body: identityCode,
    answer: signedIn,
  }),
  signOut: endpoint({
    method: 'post',
    path: '/auth/sign-out',
    access: 'user',
    summary: 'End this session',
    endsAccess: true,
  }),
  signOutOthers: endpoint({
    method: 'post',
    path: '/auth/sign-out-others',
    access: 'user',
    summary: 'End every other session, with its sockets and push tokens',
    endsAccess: true,
  }),
};
