import { router } from 'expo-router';

import { Card, Icon, RiderIdentity, Row, Words } from '..';
import { SafetyButton } from '../safety/SafetyButton';

/** A rider on the map, at an event or on a trip. It opens their profile `about` a resort and date. */
export function RiderRow({ rider, isMe, detail, icon, about, safety, children }) {
  function handleOpen() {
    router.push({ pathname: `/riders/${rider.id}`, params: about });
  }

  return (
    <Card variant="snug">
      <RiderIdentity
        rider={rider}
        onPress={isMe ? undefined : handleOpen}
        end={!isMe && <SafetyButton variant="plain" rider={rider} safety={safety} />}
      >
        {detail ? (
          <Row gap="xs">
            <Icon name={icon} size={16} />
            <Words variant="small" color="brandInk">
              {detail}
            </Words>
          </Row>
        ) : null}
      </RiderIdentity>
      {children}
    </Card>
  );
}
