import { SERVER_URL } from './serverUrl';

const policy = (name, title, icon) => ({ title, icon, url: `${SERVER_URL}/policies/${name}` });

export const RULES = policy('rules', 'Community rules', 'file-document-outline');
export const PRIVACY = policy('privacy', 'Privacy policy', 'shield-lock-outline');
export const CHILD_SAFETY = policy('child-safety', 'Child safety', 'shield-outline');
