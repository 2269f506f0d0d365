import { LIMITS, reportSchema } from '@ski-buddy/rules';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import {
  Button,
  Callout,
  Card,
  goBack,
  PushedScreen,
  RowsField,
  SwitchRow,
  TextField,
  useLeaveGuard,
  useSchemaForm,
} from '../../components';
import { optionsOf, REPORT_REASON_LABELS } from '../../config/labels';
import { useReport } from '../../hooks/useSafety';
import { showToast } from '../../services/toasts';

const SUBJECTS = {
  user: {
    title: 'Report a rider',
    evidence: 'their profile and notes, and your rides and latest messages',
  },
  message: { title: 'Report a message', evidence: 'the message' },
  event: { title: 'Report an event', evidence: 'the event' },
};

const OUTCOMES = {
  sent: { title: 'Report sent', next: 'A moderator will look at it', tone: 'good' },
  queued: { title: 'Report saved', next: 'It goes as soon as it can', tone: 'caution' },
};

export default function ReportScreen() {
  const { targetType, targetId, riderId, name, reason = '' } = useLocalSearchParams();
  const { title, evidence } = SUBJECTS[targetType] ?? SUBJECTS.user;
  const [blocking, setBlocking] = useState(false);
  const form = useSchemaForm(reportSchema, {
    targetType,
    targetId,
    reason,
    text: '',
  });
  const allowLeaving = useLeaveGuard(Boolean(useWatch({ control: form.control, name: 'text' })));

  const report = useReport({
    onSuccess(outcome, { blockId }) {
      const { next, ...toast } = OUTCOMES[outcome];
      showToast({ ...toast, message: `${next}${blockId ? ', and the rider is blocked' : ''}.` });
      allowLeaving();
      // The profile or event behind this screen has just gone.
      if (blockId && targetType !== 'message' && router.canDismiss()) router.dismissAll();
      else goBack();
    },
  });

  const handleSend = form.handleSubmit((values) =>
    report.mutate({ ...values, blockId: blocking ? riderId : null }),
  );

  return (
    <PushedScreen
      title={title}
      subtitle={name}
      footer={
        <Button
          label={blocking ? 'Send report and block' : 'Send report'}
          busy={report.isPending}
          onPress={handleSend}
        />
      }
    >
      <Card>
        <RowsField
          control={form.control}
          name="reason"
          label="What is wrong?"
          options={optionsOf(REPORT_REASON_LABELS)}
        />
      </Card>
      {riderId ? (
        <Card variant="rows">
          <SwitchRow
            icon="cancel"
            title={`Block ${name ?? 'this rider'} too`}
            detail="You disappear for each other, everywhere"
            value={blocking}
            onChange={setBlocking}
          />
        </Card>
      ) : null}
      <Card>
        <TextField
          control={form.control}
          name="text"
          label="What happened? (optional)"
          hint={`Moderators get a copy of ${evidence}. The rider is not told who reported them.`}
          limit={LIMITS.reportText}
          multiline
        />
      </Card>
      <Callout tone="caution" icon="phone-alert-outline" title="In danger right now?">
        Call the emergency services or ski patrol.
      </Callout>
    </PushedScreen>
  );
}
