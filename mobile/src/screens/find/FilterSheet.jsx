import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button, Field, Row, Sheet, useSchemaForm } from '../../components';
import { ResortChip } from '../../components/calendar/ResortChip';
import { countsOn } from '../../components/calendar/turnout';
import { FilterFields } from '../../components/find/FilterFields';
import { BLANK_FILTERS, filterFormSchema } from '../../components/find/filterForm';
import { useTurnout } from '../../hooks/useCalendar';
import { usePasses } from '../../hooks/useResorts';
import { openPaywall } from '../../utils/paywall';
import { counted } from '../../utils/words';

/** Shown while mounted. Its button tells how many riders the choices so far would leave. */
export function FilterSheet({ filters, choices, date, slot, onPickResort, onClose }) {
  const [resort, setResort] = useState(choices.resort);
  const form = useSchemaForm(filterFormSchema, { ...BLANK_FILTERS, ...filters.saved });
  const draft = filterFormSchema.safeParse(useWatch({ control: form.control })).data;
  const turnout = useTurnout(resort.id, { ...filters.allowedOf(draft ?? {}), slot });
  const riders = draft && countsOn(turnout.data, date)?.riders;
  const passes = usePasses();

  const handleShow = form.handleSubmit((chosen) => {
    filters.save(chosen);
    onPickResort(resort);
    onClose();
  });

  const footer = (
    <Row wrap>
      <Button variant="soft" label="Reset" onPress={() => form.reset(BLANK_FILTERS)} />
      <Button
        label={riders === undefined ? 'Show riders' : `Show ${counted(riders, 'rider')}`}
        style={styles.show}
        onPress={handleShow}
      />
    </Row>
  );

  return (
    <Sheet open title="Filters" footer={footer} onClose={onClose}>
      <Field label="Resort">
        <Row>
          <ResortChip variant="panel" resort={resort} choices={choices} onPick={setResort} />
        </Row>
      </Field>
      <FilterFields
        control={form.control}
        passes={passes}
        locked={filters.locked}
        onLocked={() => openPaywall('limit_filters')}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  show: { flexGrow: 1 },
});
