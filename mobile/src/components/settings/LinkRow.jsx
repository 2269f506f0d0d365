import { Icon, ListRow } from '..';
import { openOutside } from '../../services/openOutside';

/** A row that opens an address outside the app. */
export function LinkRow({ url, ...row }) {
  return (
    <ListRow
      role="link"
      onPress={() => openOutside(url)}
      end={<Icon name="open-in-new" color="inkSoft" />}
      {...row}
    />
  );
}
