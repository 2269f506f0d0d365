import { profileSchema } from '@ski-buddy/rules';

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
  schema ?? profileSchema.pick(Object.fromEntries(fields.map((name) => [name, true])));

export const STEPS = [
  { Step: BirthDateStep, fields: ['birthDate'], schema: birthDateSchema },
  {
    Step: FieldsStep,
    Fields: IdentityFields,
    fields: ['displayName', 'photoIds'],
    icon: 'account-outline',
    title: 'Say hello',
    lead: 'This is what riders see first.',
  },
  {
    Step: FieldsStep,
    Fields: RidingFields,
    fields: ['sport', 'ability'],
    icon: 'ski',
    title: 'How do you ride?',
    lead: 'The best days are with people at your pace.',
  },
  {
    Step: FieldsStep,
    Fields: MountainFields,
    fields: ['homeResortId', 'passIds'],
    icon: 'image-filter-hdr',
    title: 'Your mountain',
    lead: 'Where you ride most. You can plan trips to other resorts later.',
  },
  {
    Step: FieldsStep,
    Fields: TasteFields,
    fields: ['interests', 'languages'],
    icon: 'heart-outline',
    title: 'What are you into?',
    lead: 'We show what you have in common with each rider.',
  },
  {
    Step: FieldsStep,
    Fields: BackgroundFields,
    fields: ['gender', 'nationality'],
    icon: 'card-account-details-outline',
    title: 'About you',
    lead: 'The last two questions.',
  },
  { Step: LocationStep, fields: [] },
];
