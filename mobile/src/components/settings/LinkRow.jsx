import { Linking } from 'react-native';

import { Icon, ListRow, showToast } from '..';

/** A row that opens an address outside the app. */
export function LinkRow({ url, ...row }) {
  const handlePress = () =>
    Linking.openURL(url).catch(() =>
      showToast({ message: 'No app on this phone can open that.', tone: 'alarm' }),
    );

  return (
    <ListRow
      role="link"
      onPress={handlePress}
      end={<Icon name="open-in-new" color="inkSoft" />}
      {...row}
    />
  );
}
