import './lookUp.js';

import { call, isSignedIn, session, setToken } from './api.js';
import { byId } from './dom.js';
import { closeQueue, openQueue } from './queue.js';
import { startSignIn } from './signIn.js';

function showPage() {
  const signedIn = isSignedIn();
  byId('sign-in').hidden = signedIn;
  byId('queue').hidden = byId('sign-out').hidden = !signedIn;
  if (signedIn) {
    openQueue();
    byId('states').firstElementChild.focus();
  } else {
    closeQueue();
    startSignIn();
  }
}

byId('sign-out').addEventListener('click', () => {
  // The token is forgotten here even if the server cannot be told.
  call('POST', '/auth/sign-out').catch(() => {});
  setToken(null);
});

session.addEventListener('change', showPage);
showPage();
