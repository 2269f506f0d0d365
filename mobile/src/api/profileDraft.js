import { LANGUAGE_NAMES } from '@ski-buddy/rules';
import { getLocales } from 'expo-localization';

import { createAccountStore } from '../api/accountStorage';

const phoneLanguages = getLocales()
  .map(({ languageCode }) => languageCode)
  .filter((code) => code in LANGUAGE_NAMES);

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
    nationality: null,
  },
};

/** Onboarding so far. It is stored, so that closing the app loses nothing. */
export const useProfileDraft = createAccountStore('profile-draft', BLANK);

export const goToStep = (step) => useProfileDraft.setState({ step });
export const discardDraft = () => useProfileDraft.persist.clearStorage();
