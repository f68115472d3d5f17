export const MAX_CLIENT_LINK_COUNT = 20;
