import { z } from 'zod';

import { LIMITS } from '../limits.js';
import { FREE_FILTERS } from '../tiers.js';
import { ABILITIES, GENDERS, INTERESTS, SPORTS } from '../vocabulary.js';
import {
  choiceField,
  countryField,
  languageField,
  orAsText,
  passIdField,
  setField,
  wholeNumberField,
} from './fields.js';

/** One value, a list, or values with commas between them. A rider needs any one of them. */
const anyOf = (item) =>
  z.preprocess(
    (value) => (typeof value === 'string' ? value.split(',').filter((part) => part.trim()) : value),
    setField(item),
  );

const ageField = orAsText(wholeNumberField('Age', { min: LIMITS.minAge, max: LIMITS.maxAge }));

export const experienceField = wholeNumberField('Years on snow', {
  min: 0,
  max: LIMITS.experienceYears,
});

export const filtersSchema = z
  .object({
    ability: anyOf(choiceField(ABILITIES)),
    sport: anyOf(choiceField(SPORTS)),
    minAge: ageField,
    maxAge: ageField,
    gender: anyOf(choiceField(GENDERS)),
    language: anyOf(languageField),
    interest: anyOf(choiceField(INTERESTS)),
    passId: anyOf(passIdField),
    nationality: anyOf(countryField),
    minExperience: orAsText(experienceField),
  })
  .partial()
  .refine(({ minAge, maxAge }) => !(minAge > maxAge), {
    path: ['maxAge'],
    error: 'The highest age is below the lowest.',
  });

const FILTER_NAMES = Object.keys(filtersSchema.shape);

/** The names of the filters that narrow the list. */
export const filtersInUse = (filters) =>
  FILTER_NAMES.filter((name) => filters[name] !== undefined && filters[name].length !== 0);

export const usesPaidFilters = (filters) =>
  filtersInUse(filters).some((name) => !FREE_FILTERS.includes(name));
