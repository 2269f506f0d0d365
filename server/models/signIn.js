import { enumOf, orNull, recordSchema } from './record.js';

/** The id is the hash of the token. */
export const Session = recordSchema(
  'sessions',
  {
    authId: String,
    email: orNull(String),
    role: enumOf(['rider', 'moderator'], 'rider'),
    lastUsedAt: Date,
    pinOffset: Object,
  },
  [[{ authId: 1 }], [{ lastUsedAt: 1 }]],
);

/** The id is the authId, a keyed hash of the address. */
export const SignInCode = recordSchema('signInCodes', {
  hash: String,
  triesLeft: Number,
  expiresAt: Date,
});

/** The id is a keyed hash of Apple's `sub`. */
export const AppleLink = recordSchema('appleLinks', { authId: String, refreshToken: String }, [
  [{ authId: 1 }],
]);

/** A tally for someone who may have no User record. */
export const Throttle = recordSchema('throttles', { count: Number, resetAt: Date });
