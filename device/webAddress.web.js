export const WEB_ADDRESS = new URL('.', location.href).href;
