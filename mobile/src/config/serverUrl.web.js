// The server that served the page is the one to talk to.
export const SERVER_URL = window.location.origin;
