import { idField, profileSchema, setField } from '@ski-buddy/rules';
import { useFormState } from 'react-hook-form';

import { moveMarks } from '../../api/marks';
import {
  Button,
  Callout,
  Card,
  goBack,
  PushedScreen,
  TextField,
  useLeaveGuard,
  useSchemaForm,
  Words,
} from '../../components';
import {
  BackgroundFields,
  IdentityFields,
  MountainFields,
  RidingFields,
  TasteFields,
} from '../../components/profileForm/ProfileFields';
import { useAction } from '../../hooks/useAction';
import { useOwnCalendar } from '../../hooks/useCalendar';
import { useChanges } from '../../hooks/useChanges';
import { useSuggestedRooms } from '../../hooks/useChats';
import { useChangeMe, useMe, usePerks } from '../../hooks/useMe';
import { useProfileSources } from '../../hooks/useProfileSources';
import { showToast } from '../../services/toasts';
import { dayWithYear } from '../../utils/dates';
import { counted } from '../../utils/words';
import { askAboutConsequences, askToMoveMarks } from './questions';
import { useSavedPhotos } from './useSavedPhotos';

const SCHEMA = profileSchema.omit({ timeZone: true });

// A rider whose photos are all hidden can still save the rest.
const PHOTOLESS_SCHEMA = SCHEMA.extend({ photoIds: setField(idField()) });

const formValuesOf = (me) => ({
  ...Object.fromEntries(Object.keys(SCHEMA.shape).map((name) => [name, me[name] ?? null])),
  photos: me.photos,
  photoIds: me.photos.map(({ id }) => id),
});

const SAVED = {
  sent: 'Profile saved',
  queued: 'Profile saved. Your days move as soon as you have signal.',
};

export default function EditProfileScreen() {
  const me = useMe();
  const form = useSchemaForm(me.photos.length > 0 ? SCHEMA : PHOTOLESS_SCHEMA, formValuesOf(me));
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const sources = useProfileSources(form);
  const uploading = sources.album.uploading > 0;
  const allowLeaving = useLeaveGuard(isDirty || uploading);
  const perks = usePerks();
  const calendar = useOwnCalendar().data?.calendar;
  const unjoinedRooms = useSuggestedRooms();
  const changesIn = useChanges(form);
  const save = useChangeMe({ form });
  const move = useAction(moveMarks, { onSuccess: finish });
  useSavedPhotos(me.photos, form, sources.album);

  function finish(outcome) {
    showToast({ message: SAVED[outcome], tone: 'good' });
    allowLeaving();
    goBack('/settings');
  }

  async function handleValid(values) {
    const oldHome = me.homeResort;
    const hadMarks = calendar?.some((day) => day.resortId === oldHome.id && !day.visiting) ?? true;

    async function handleSaved({ homeResort }) {
      const leavesMarks = homeResort.id !== oldHome.id && hadMarks;
      if (leavesMarks && (await askToMoveMarks(oldHome, homeResort, perks)))
        move.mutate(oldHome.id);
      else finish('sent');
    }

    const change = changesIn(values);
    if (await askAboutConsequences(me, change, { passes: sources.passes.data, unjoinedRooms })) {
      save.mutate(change, { onSuccess: handleSaved, onError: sources.album.dropMissing });
    }
  }

  // The field at fault may be scrolled out of sight.
  function handleInvalid(errors) {
    showToast({ message: Object.values(errors)[0].message, tone: 'alarm' });
  }

  return (
    <PushedScreen
      title="Edit profile"
      backTo="/settings"
      footer={
        <Button
          label="Save"
          busy={save.isPending || move.isPending || uploading}
          onPress={form.handleSubmit(handleValid, handleInvalid)}
        />
      }
    >
      {me.hiddenPhotos > 0 && (
        <Callout
          tone="caution"
          icon="eye-off-outline"
          title={`A moderator has hidden ${counted(me.hiddenPhotos, 'photo')}`}
        >
          You can add others. To object, use Contact us in Settings.
        </Callout>
      )}
      <Card>
        <IdentityFields control={control} sources={sources} />
      </Card>
      <Card>
        <RidingFields control={control} />
        <TextField
          control={control}
          name="experience"
          label="Years on snow"
          hint="Optional."
          numeric
        />
      </Card>
      <Card>
        <MountainFields control={control} sources={sources} />
      </Card>
      <Card>
        <TasteFields control={control} />
      </Card>
      <Card>
        <BackgroundFields control={control} />
      </Card>
      <Words variant="small" color="inkSoft" centred>
        Your birth date, {dayWithYear(me.birthDate)}, cannot be changed.
      </Words>
    </PushedScreen>
  );
}
