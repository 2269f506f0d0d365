// These modules listen to the socket or define an outbox, so they load at launch and not with the
// first screen that uses them.

// Accounts
import './accounts';
import './purge';

// Calendar and Find
import './marks';

// Requests
import './requestOutbox';
import './requests';
import './safety';

// Chats
import './chats';
import './history';
import './messages';
import './news';

// Nearby
import './events';
import './map';

// Notices
import './notices';
