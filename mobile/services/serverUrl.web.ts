/** The web build talks to the server that served it. */
export const SERVER_URL: string = window.location.origin;
