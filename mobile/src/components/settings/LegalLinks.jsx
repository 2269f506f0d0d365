import { PRIVACY, RULES } from '../../config/policies';
import { LinkRow } from './LinkRow';

export function LegalLinks() {
  return (
    <>
      <LinkRow {...RULES} />
      <LinkRow {...PRIVACY} />
    </>
  );
}
