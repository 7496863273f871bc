import {say} from '../logic/localization';

// A page cannot open the browser's settings, so it says where they are.
// eslint-disable-next-line no-alert
export const openAppSettings = () => window.alert(say('browserSettings'));

/**
 * Calls `handler` when notifications are allowed or blocked, which a browser
 * lets the user do without leaving the page. Gives a function that stops it.
 */
export function onPermissionChange(handler) {
  // Safari has no `permissions` before version 16, and may reject this name.
  const query = navigator.permissions
    ?.query({name: 'notifications'})
    .catch(() => null);
  query?.then(status => status?.addEventListener('change', handler));
  return () => {
    query?.then(status => status?.removeEventListener('change', handler));
  };
}
