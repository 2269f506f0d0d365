import { COUNTRY_NAMES, DAY, LANGUAGE_NAMES, LIFETIMES, LIMITS } from '@ski-buddy/rules';

import { BoundField, ChipsField, PickerField, ResortField, RowsField, TextField } from '..';
import {
  ABILITY_LABELS,
  GENDER_LABELS,
  INTEREST_LABELS,
  optionsOf,
  SPORT_ICONS,
  SPORT_LABELS,
} from '../../config/labels';
import { PhotoGrid } from './PhotoGrid';

// The groups of fields that onboarding shows one at a time, and Edit profile all at once.
// `sources` comes from useProfileSources.

const byLabel = (one, other) => one.label.localeCompare(other.label);

const ABILITY_HINTS = {
  beginner: 'Learning to turn on gentle slopes',
  intermediate: 'Linking turns on most groomed runs',
  advanced: 'Any marked run, at speed',
  expert: 'Steeps and off piste, in any snow',
};

const SPORTS = optionsOf(SPORT_LABELS).map((sport) => ({
  ...sport,
  icon: SPORT_ICONS[sport.value],
}));
const ABILITIES = optionsOf(ABILITY_LABELS).map((ability) => ({
  ...ability,
  detail: ABILITY_HINTS[ability.value],
}));
const COUNTRIES = optionsOf(COUNTRY_NAMES).sort(byLabel);
const LANGUAGES = optionsOf(LANGUAGE_NAMES).sort(byLabel);

/** Those that work at the home resort come first. */
function passOptions(passes, resort) {
  const works = ({ id }) => Boolean(resort?.passIds.includes(id));
  return [...passes]
    .sort((one, other) => works(other) - works(one))
    .map((pass) => ({
      value: pass.id,
      label: pass.name,
      detail: works(pass) && `Covers ${resort.name}`,
    }));
}

export function IdentityFields({ control, sources }) {
  return (
    <>
      <TextField
        control={control}
        name="displayName"
        label="Your name"
        hint="A first name or a nickname is enough."
        autoComplete="given-name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <BoundField
        as={PhotoGrid}
        control={control}
        name="photoIds"
        label="Photos"
        hint={`Up to ${LIMITS.photos}. One without goggles helps at the lift.`}
        album={sources.album}
      />
    </>
  );
}

export function RidingFields({ control }) {
  return (
    <>
      <ChipsField control={control} name="sport" label="Sport" options={SPORTS} />
      <RowsField control={control} name="ability" label="Ability" options={ABILITIES} />
    </>
  );
}

export function MountainFields({ control, sources: { finder, homeResort, passes } }) {
  return (
    <>
      <ResortField
        control={control}
        name="homeResortId"
        label="Home resort"
        finder={finder}
        resort={homeResort}
      />
      <PickerField
        control={control}
        name="passIds"
        label="Season passes"
        placeholder="None"
        icon="card-account-details-outline"
        multiple
        options={passOptions(passes.data ?? [], homeResort)}
        query={passes}
      />
    </>
  );
}

export function TasteFields({ control }) {
  return (
    <>
      <ChipsField
        control={control}
        name="interests"
        label="Interests"
        multiple
        options={optionsOf(INTEREST_LABELS)}
      />
      <PickerField
        control={control}
        name="languages"
        label="Languages"
        icon="translate"
        multiple
        options={LANGUAGES}
      />
    </>
  );
}

export function BackgroundFields({ control }) {
  return (
    <>
      <ChipsField
        control={control}
        name="gender"
        label="Gender"
        hint={`Used for women-only events and filters. You can change it once in ${LIFETIMES.genderChangeWait / DAY} days.`}
        options={optionsOf(GENDER_LABELS)}
      />
      <PickerField
        control={control}
        name="nationality"
        label="Nationality"
        icon="earth"
        options={COUNTRIES}
      />
    </>
  );
}
