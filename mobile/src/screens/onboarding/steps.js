import { newProfileSchema } from '@ski-buddy/rules';

import {
  BackgroundFields,
  IdentityFields,
  MountainFields,
  RidingFields,
  TasteFields,
} from '../../components/profileForm/ProfileFields';
import { birthDateSchema, BirthDateStep } from './BirthDateStep';
import { FieldsStep } from './FieldsStep';
import { LocationStep } from './LocationStep';

/** What a step checks: its own `schema`, or else the profile's rules for its fields. */
export const schemaOf = ({ schema, fields }) =>
  schema ?? newProfileSchema.pick(Object.fromEntries(fields.map((name) => [name, true])));

export const STEPS = [
  { Step: BirthDateStep, fields: ['birthDate'], schema: birthDateSchema },
  {
    Step: FieldsStep,
    groups: [IdentityFields, BackgroundFields],
    fields: ['displayName', 'photoIds', 'gender', 'nationality'],
    title: 'Say hello',
    lead: 'Your name and photo are what riders see first.',
  },
  {
    Step: FieldsStep,
    groups: [RidingFields, MountainFields, TasteFields],
    fields: ['sport', 'ability', 'homeResortId', 'passIds', 'interests', 'languages'],
    title: 'How do you ride?',
    lead: 'The best days are with people at your pace.',
  },
  { Step: LocationStep, fields: [] },
];
