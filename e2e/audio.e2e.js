import {expect, test} from './support/app.js';

test('check 12: audio needs a connection until it is cached', async ({
  app,
  context,
}) => {
  const listen = app.byId('hymn.listen');
  await app.launch();
  await app.openHymn(45);
  await context.setOffline(true);
  await listen.click();
  await expect(listen).toContainText('El audio necesita conexión');
  await context.setOffline(false);
  await listen.click();
  await expect(listen).toContainText('Pausa');
  await context.setOffline(true);
  await app.tap('nav.back', 'search.row.45', 'hymn.listen');
  await expect(listen).toContainText('Pausa');
});
