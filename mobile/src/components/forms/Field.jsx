import { useEffect } from 'react';

import { announce } from '../announce';
import { Column } from '../Column';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Words } from '../Words';

export function Problem({ message, id }) {
  useEffect(() => {
    if (message) announce(message);
  }, [message]);

  if (!message) return null;
  return (
    <Row role="alert" id={id} gap="xs">
      <Icon name="alert-circle" size={16} color="alarmInk" />
      <Words variant="small" color="alarmInk">
        {message}
      </Words>
    </Row>
  );
}

/** The label above a control, and its error or hint below. `aside` sits beside the label. */
export function Field({ label, hint, error, aside, noteId, children }) {
  return (
    <Column gap="sm">
      <Row spread wrap>
        <Words variant="label">{label}</Words>
        {aside}
      </Row>
      {children}
      <Problem id={noteId} message={error} />
      {hint && !error ? (
        <Words id={noteId} variant="small" color="inkSoft">
          {hint}
        </Words>
      ) : null}
    </Column>
  );
}
