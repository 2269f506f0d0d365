import { LIMITS, wearingSchema } from '@ski-buddy/rules';

import { Button, Sheet, TextField, useSchemaForm } from '../../components';
import { useSayWearing } from '../../hooks/useRides';

export function WearingSheet({ ride, onClose }) {
  const form = useSchemaForm(wearingSchema, { wearing: ride.wearing.mine ?? '' });
  const saying = useSayWearing(ride, { form, onSuccess: onClose });
  const handleSave = form.handleSubmit((values) => saying.mutate(values));
  return (
    <Sheet
      open
      title="What will you wear?"
      footer={<Button label="Save" busy={saying.isPending} onPress={handleSave} />}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="wearing"
        label="What you wear"
        hint={`So that ${ride.rider.displayName} can spot you: a red jacket, a white helmet.`}
        limit={LIMITS.wearing}
      />
    </Sheet>
  );
}
