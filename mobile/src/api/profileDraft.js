import { COUNTRY_NAMES, LANGUAGE_NAMES } from '@ski-buddy/rules';
import { getLocales } from 'expo-localization';

import { createAccountStore } from '../api/accountStorage';

const phoneLanguages = getLocales()
  .map(({ languageCode }) => languageCode)
  .filter((code) => code in LANGUAGE_NAMES);

const phoneCountry = getLocales().find(({ regionCode }) => regionCode in COUNTRY_NAMES)?.regionCode;

const BLANK = {
  step: 0,
  values: {
    birthDate: null,
    displayName: '',
    photos: [],
    photoIds: [],
    sport: null,
    ability: null,
    homeResortId: null,
    passIds: [],
    interests: [],
    languages: [...new Set(phoneLanguages)],
    gender: null,
    nationality: phoneCountry ?? null,
    womenOnly: false,
  },
};

/** Onboarding so far. It is stored, so that closing the app loses nothing. */
export const useProfileDraft = createAccountStore('profile-draft', BLANK, {
  // Version 0 had more steps. Its answers are kept, and shown again from the second.
  version: 1,
  migrate: ({ step, values }) => ({ step: Math.min(step, 1), values }),
});

export const goToStep = (step) => useProfileDraft.setState({ step });
export const discardDraft = () => useProfileDraft.persist.clearStorage();
