import { useFormState } from 'react-hook-form';

import {
  Button,
  Card,
  goBack,
  PushedScreen,
  useLeaveGuard,
  useSchemaForm,
  Words,
} from '../../components';
import { FilterFields } from '../../components/find/FilterFields';
import { BLANK_FILTERS, filterFormSchema } from '../../components/find/filterForm';
import { useChangeMe, useMe } from '../../hooks/useMe';
import { usePasses } from '../../hooks/useResorts';
import { showToast } from '../../services/toasts';

export default function AlertFiltersScreen() {
  const form = useSchemaForm(filterFormSchema, { ...BLANK_FILTERS, ...useMe().alertFilters });
  const { control } = form;
  const allowLeaving = useLeaveGuard(useFormState({ control }).isDirty);
  const passes = usePasses();
  const save = useChangeMe();

  function handleSaved() {
    showToast({ message: 'Alert filters saved', tone: 'good' });
    allowLeaving();
    goBack('/settings');
  }

  const handleSave = form.handleSubmit((alertFilters) =>
    save.mutate({ alertFilters }, { onSuccess: handleSaved }),
  );

  return (
    <PushedScreen
      title="Alert filters"
      backTo="/settings"
      footer={<Button label="Save" busy={save.isPending} onPress={handleSave} />}
    >
      <Words color="inkSoft">
        You hear of riders who mark one of your half-days at the same resort and pass every filter
        here. Leave a filter empty to allow anyone.
      </Words>
      <Card>
        <FilterFields control={control} passes={passes} />
      </Card>
    </PushedScreen>
  );
}
