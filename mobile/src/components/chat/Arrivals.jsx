import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { announce, Words } from '..';
import { attributed } from './messageWords';

/** Tells a screen reader of each message that arrives. The list cannot: it recycles its rows. */
export function Arrivals({ newest, meId }) {
  const [heard] = useState(newest?.seq ?? 0);
  const arrival = newest?.seq > heard && newest.sender.id !== meId ? newest : null;

  useEffect(() => {
    if (arrival) announce(attributed(arrival));
  }, [arrival]);

  return (
    <View role="status" style={styles.unseen}>
      {arrival && <Words key={arrival.id}>New message</Words>}
    </View>
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
});
