import { useState } from 'react';
import { View } from 'react-native';

import { ListRow } from '../ListRow';
import { RoundButton } from '../RoundButton';
import { Sheet } from './Sheet';

/**
 * An action is `{ label, icon, onPress, detail?, danger? }`. Falsy entries are left out. iOS closes
 * a system sheet with the modal under it, so the menu stays open for one that `opensSystemSheet`.
 */
export function ActionMenu({ actions, ...sheet }) {
  function handlePress(action) {
    if (action.opensSystemSheet) return action.onPress().finally(sheet.onClose);
    sheet.onClose();
    action.onPress();
  }

  return (
    <Sheet {...sheet}>
      <View>
        {actions.filter(Boolean).map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            detail={action.detail}
            icon={action.icon}
            tone={action.danger ? 'alarm' : 'neutral'}
            end={null}
            onPress={() => handlePress(action)}
          />
        ))}
      </View>
    </Sheet>
  );
}

/** A round button that opens an action menu. */
export function MenuButton({ title, actions, icon = 'dots-horizontal', ...button }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <RoundButton icon={icon} aria-haspopup="dialog" onPress={() => setOpen(true)} {...button} />
      <ActionMenu open={open} title={title} actions={actions} onClose={() => setOpen(false)} />
    </>
  );
}
