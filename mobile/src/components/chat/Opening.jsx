import { Callout } from '..';

/** What stands above a chat's first message. */
export function Opening({ chat, onTellFriend }) {
  if (chat.type !== 'direct') {
    return (
      <Callout icon="account-group-outline" title={`The ${chat.title} room`}>
        Everyone who joins can read what you write here. Nobody can message you in private unless
        you accept their request.
      </Callout>
    );
  }
  return (
    <Callout
      tone="good"
      icon="shield-check-outline"
      title="Meet in public, and tell a friend"
      action={
        chat.open && {
          label: 'Tell a friend',
          icon: 'share-variant-outline',
          onPress: onTellFriend,
        }
      }
    >
      Pick a busy spot, such as a lift base. Let someone know who you are riding with, where and
      when.
    </Callout>
  );
}
