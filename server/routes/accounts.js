import {
  appleSignInSchema,
  codeCheckSchema,
  codeRequestSchema,
  newProfileSchema,
  profileChangeSchema,
} from '../../rules/index.js';
import { exportData } from '../controllers/accounts/dataExport.js';
import { changeProfile, createProfile, showMe } from '../controllers/accounts/profile.js';
import { sendCode, signInWithApple, signInWithCode } from '../controllers/accounts/signIn.js';
import { deleteAccount } from '../controllers/safety/accountStatus.js';
import { signOut } from '../controllers/shared/sessions.js';
import { id, instant, shape, text, user } from './answers.js';

const signedIn = shape({ token: text, accountId: id, user: user.nullable() });

export const accountRoutes = {
  'POST /auth/code': {
    summary: 'Send a sign-in code',
    access: 'public',
    input: codeRequestSchema,
    run: sendCode,
  },
  'POST /auth/verify': {
    summary: 'Sign in with a code',
    access: 'public',
    input: codeCheckSchema,
    answer: signedIn,
    run: signInWithCode,
  },
  'POST /auth/apple': {
    summary: 'Sign in with Apple. The token must carry the SHA-256 of `nonce`, in hex',
    access: 'public',
    input: appleSignInSchema,
    answer: signedIn,
    run: signInWithApple,
  },
  'POST /auth/sign-out': { summary: 'End this session', access: 'anySession', run: signOut },
  'POST /me': {
    summary: 'Create my profile',
    access: 'account',
    input: newProfileSchema,
    answer: user,
    creates: true,
    run: createProfile,
  },
  'GET /me': { summary: 'My record', answer: user, run: showMe },
  'GET /me/export': {
    summary: 'Everything that is stored about me',
    answer: shape({ exportedAt: instant }).loose(),
    run: exportData,
  },
  'PATCH /me': {
    summary: 'Change my profile or settings',
    input: profileChangeSchema,
    answer: user,
    run: changeProfile,
  },
  'DELETE /me': { summary: 'Delete my account', run: deleteAccount },
};
