import { LinkRow } from './LinkRow';

/** The operator's terms and privacy policy, as far as they have published any. */
export function LegalLinks({ about }) {
  return (
    <>
      {about?.termsUrl && (
        <LinkRow icon="file-document-outline" title="Terms of use" url={about.termsUrl} />
      )}
      {about?.privacyUrl && (
        <LinkRow icon="shield-lock-outline" title="Privacy policy" url={about.privacyUrl} />
      )}
    </>
  );
}
