/** What is stored under this prefix stands for the world outside the app, and outlives a reinstall. */
export const DEV_KEY_PREFIX = 'firnspur-dev:';

export const CONTROLS_KEY = `${DEV_KEY_PREFIX}controls`;
export const STORE_KEY = `${DEV_KEY_PREFIX}store`;
