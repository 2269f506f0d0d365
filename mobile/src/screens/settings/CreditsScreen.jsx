import { Card, PushedScreen, QueryState } from '../../components';
import { LinkRow } from '../../components/settings/LinkRow';
import { useAbout } from '../../hooks/useSignIn';

export default function CreditsScreen() {
  return (
    <PushedScreen
      title="Data credits"
      subtitle="Where resorts and towns come from"
      backTo="/settings"
    >
      <QueryState query={useAbout()}>
        {({ credits }) => (
          <Card variant="rows">
            {credits.map(({ text, url }) => (
              <LinkRow key={text} title={text} url={url} />
            ))}
          </Card>
        )}
      </QueryState>
    </PushedScreen>
  );
}
