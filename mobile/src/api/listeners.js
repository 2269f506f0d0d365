// These modules listen to the socket or define an outbox or a store, so they load at launch and not
// with the first screen that uses them.

// Accounts
import './accounts';
import './photos';
import './preferences';
import './profileDraft';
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
import './rides';

// Nearby
import './events';
import './map';

// News
import './news';
