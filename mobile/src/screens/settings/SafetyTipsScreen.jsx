import { Callout, Card, ListRow, PushedScreen } from '../../components';

const TIPS = [
  {
    icon: 'account-group-outline',
    title: 'Meet in a public place',
    detail: 'A lift station or a busy lodge. Get there and back on your own.',
  },
  {
    icon: 'share-variant-outline',
    title: 'Tell a friend your plans',
    detail: 'Say who you are riding with, where, and when you will be back.',
  },
  {
    icon: 'eye-off-outline',
    title: 'Keep private things private',
    detail: 'Profiles are not verified. Do not share where you are staying, and never send money.',
  },
  {
    icon: 'slope-downhill',
    title: 'Ride at your own level',
    detail: 'Start on an easy run. Go off piste only with the training and gear for it.',
  },
  {
    icon: 'flag-outline',
    title: 'Leave if it feels wrong',
    detail: 'You owe nobody a reason. You can block and report from every profile and chat.',
  },
];

export default function SafetyTipsScreen() {
  return (
    <PushedScreen title="Safety tips" backTo="/settings">
      <Card variant="rows" role="list">
        {TIPS.map((tip) => (
          <ListRow key={tip.title} role="listitem" tone="warm" {...tip} />
        ))}
      </Card>
      <Callout tone="alarm" icon="phone-outline" title="In an emergency">
        Call ski patrol or the local emergency number. A report in this app does not bring help.
      </Callout>
    </PushedScreen>
  );
}
