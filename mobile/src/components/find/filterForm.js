import { filtersSchema } from '@ski-buddy/rules';
import { z } from 'zod';

/** A form's values with nothing chosen. */
export const BLANK_FILTERS = {
  ability: [],
  sport: [],
  minAge: null,
  maxAge: null,
  gender: [],
  language: [],
  interest: [],
  passId: [],
  nationality: [],
  minExperience: null,
};

const withoutBlanks = (values) =>
  Object.fromEntries(
    Object.entries(values).filter(([, value]) => value !== null && value.length !== 0),
  );

/** Turns a form's values into the filters that the server takes. */
export const filterFormSchema = z.preprocess(withoutBlanks, filtersSchema);
