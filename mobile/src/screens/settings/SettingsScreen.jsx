import { router } from 'expo-router';

import { useUnsentCount } from '../../api/outbox';
import {
  Button,
  Card,
  confirm,
  ListRow,
  PushedScreen,
  RiderIdentity,
  Spinner,
} from '../../components';
import { LegalLinks } from '../../components/settings/LegalLinks';
import { LinkRow } from '../../components/settings/LinkRow';
import { RowGroup } from '../../components/settings/RowGroup';
import { WHO_CAN_ASK_LABELS } from '../../config/labels';
import { CHILD_SAFETY } from '../../config/policies';
import { useAccount } from '../../context/account';
import { useMe } from '../../hooks/useMe';
import { useAbout } from '../../hooks/useSignIn';
import { dayOfInstant } from '../../utils/dates';
import { counted } from '../../utils/words';
import { NotificationSettings } from './NotificationSettings';
import { useDataDownload } from './useSettings';

const opens = (page) => () => router.push(`/settings/${page}`);

const askToLose = (unsent) =>
  confirm({
    icon: 'cloud-off-outline',
    title: 'Sign out before everything is sent?',
    message: `${counted(unsent, 'message, request or change has', 'messages, requests or changes have')} not been sent yet, and will be lost.`,
    confirmLabel: 'Sign out anyway',
    cancelLabel: 'Stay signed in',
    danger: true,
  });

export default function SettingsScreen() {
  const me = useMe();
  const { signOut } = useAccount();
  const about = useAbout().data;
  const unsent = useUnsentCount();
  const download = useDataDownload();

  async function handleSignOut() {
    if (unsent === 0 || (await askToLose(unsent))) signOut();
  }

  return (
    <PushedScreen title="Settings" subtitle={me.email}>
      <Card>
        <RiderIdentity rider={me} size={64} />
        <Button
          label="Edit profile"
          icon="pencil-outline"
          variant="soft"
          onPress={opens('profile')}
        />
      </Card>

      <Card variant="rows">
        <ListRow
          icon="star-four-points-outline"
          tone="pro"
          title="Manage subscription"
          detail={me.tier === 'pro' ? `Pro until ${dayOfInstant(me.proUntil)}` : 'Free'}
          onPress={opens('subscription')}
        />
      </Card>

      <NotificationSettings mailIsPrinted={about?.mails === false} />

      <RowGroup title="Safety">
        <ListRow
          icon="account-question-outline"
          title="Who can ask me"
          detail={WHO_CAN_ASK_LABELS[me.whoCanAsk]}
          onPress={opens('who-can-ask')}
        />
        <ListRow icon="cancel" title="Blocked riders" onPress={opens('blocked')} />
        <ListRow icon="flag-outline" title="Report a past contact" onPress={opens('contacts')} />
        <ListRow icon="shield-check-outline" title="Safety tips" onPress={opens('safety')} />
      </RowGroup>

      <RowGroup title="About">
        {about && (
          <LinkRow
            icon="lifebuoy"
            title="Contact us"
            detail={about.contactEmail}
            url={`mailto:${about.contactEmail}`}
          />
        )}
        <LegalLinks />
        <LinkRow {...CHILD_SAFETY} />
        <ListRow icon="database-outline" title="Data credits" onPress={opens('credits')} />
      </RowGroup>

      <RowGroup title="Account">
        <ListRow
          icon="download-outline"
          title="Download my data"
          end={download.isPending ? <Spinner /> : null}
          onPress={() => download.mutate()}
        />
        <ListRow icon="logout" title="Sign out" end={null} onPress={handleSignOut} />
        <ListRow
          icon="trash-can-outline"
          tone="alarm"
          title="Delete account"
          onPress={opens('delete')}
        />
      </RowGroup>
    </PushedScreen>
  );
}
