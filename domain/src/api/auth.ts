import { z } from 'zod';
import { codeGuess, codeRequest, identityProof, signedIn } from '../schemas/sign-in';
import { endpoint } from './endpoint';

export const authApi = {
  requestCode: endpoint({
    method: 'post',
    path: '/auth/code',
    access: 'public',
    summary: 'Email a sign-in code, which replaces any earlier one',
    body: codeRequest,
    answer: z.object({ expiresInMinutes: z.int() }),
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
  signOut: endpoint({
    method: 'post',
    path: '/auth/sign-out',
    access: 'user',
    summary: 'End this session',
    endsAccess: true,
  }),
};
