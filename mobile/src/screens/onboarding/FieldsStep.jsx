import { profileSchema } from '@ski-buddy/rules';

import { Button, useSchemaForm } from '../../components';
import { StepPage } from '../../components/onboarding/StepPage';
import { useKeptInDraft } from '../../hooks/useProfileDraft';
import { useProfileSources } from '../../hooks/useProfileSources';

/** A step that asks for the profile's `fields`, and checks only those. */
export function FieldsStep({ Fields, fields, values, onNext, ...page }) {
  const mask = Object.fromEntries(fields.map((name) => [name, true]));
  const form = useSchemaForm(profileSchema.pick(mask), values);
  const sources = useProfileSources(form);
  useKeptInDraft(form);
  return (
    <StepPage
      {...page}
      buttons={
        <Button
          label="Continue"
          busy={sources.album.uploading > 0}
          onPress={form.handleSubmit(onNext)}
        />
      }
    >
      <Fields control={form.control} sources={sources} />
    </StepPage>
  );
}
