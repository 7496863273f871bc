/** Sets the browser's notification permission, which a headless prompt cannot. */
export async function setPermission(page, setting) {
  const browser = await page.context().browser().newBrowserCDPSession();
  const tab = await page.context().newCDPSession(page);
  const {targetInfo} = await tab.send('Target.getTargetInfo');
  await browser.send('Browser.setPermission', {
    browserContextId: targetInfo.browserContextId,
    permission: {name: 'notifications'},
    setting,
  });
}
