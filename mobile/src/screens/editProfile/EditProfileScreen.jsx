import { profileSchema } from '@ski-buddy/rules';
import { useFormState } from 'react-hook-form';

import {
  Button,
  Card,
  confirm,
  goBack,
  PushedScreen,
  showToast,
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
import { useChangeMe, useMe } from '../../hooks/useMe';
import { useMarksMove } from '../../hooks/useMarksMove';
import { useProfileSources } from '../../hooks/useProfileSources';
import { dayWithYear } from '../../utils/dates';

const SCHEMA = profileSchema.omit({ timeZone: true });

const formValuesOf = (me) => ({
  ...Object.fromEntries(Object.keys(SCHEMA.shape).map((name) => [name, me[name] ?? null])),
  photos: me.photos,
  photoIds: me.photos.map(({ id }) => id),
});

const askToMove = (from, to) =>
  confirm({
    icon: 'calendar-arrow-right',
    title: `Move your free days to ${to.name}?`,
    message: `You have days marked at ${from.name}. Without Pro, riders see only those at your home resort.`,
    confirmLabel: 'Move my days',
    cancelLabel: 'Leave them',
  });

export default function EditProfileScreen() {
  const me = useMe();
  const form = useSchemaForm(SCHEMA, formValuesOf(me));
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const sources = useProfileSources(form);
  const uploading = sources.album.uploading > 0;
  const allowLeaving = useLeaveGuard(isDirty || uploading);
  const marks = useMarksMove(me.homeResortId);
  const save = useChangeMe({ form });

  function handleValid(values) {
    const oldHome = me.homeResort;
    const hadMarks = marks.exist;

    async function handleSaved({ homeResort }) {
      const moved = homeResort.id !== oldHome.id;
      if (moved && hadMarks && (await askToMove(oldHome, homeResort))) marks.moveFrom(oldHome.id);
      showToast({ message: 'Profile saved', tone: 'good' });
      allowLeaving();
      goBack('/settings');
    }

    save.mutate(values, { onSuccess: handleSaved });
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
          busy={save.isPending || uploading}
          onPress={form.handleSubmit(handleValid, handleInvalid)}
        />
      }
    >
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
