import {expect, test} from './support/app.js';
import {setPermission} from './support/permission.js';

const GUIDANCE = 'Permita las notificaciones en los ajustes del sistema';

/** Keeps each notification that the page makes. */
function watchNotifications() {
  window.notifications = [];
  window.Notification = class extends Notification {
    constructor(...args) {
      super(...args);
      window.notifications.push(this);
    }
  };
}

const notificationsIn = page =>
  page.evaluate(() =>
    window.notifications.map(({title, body}) => ({title, body})),
  );

/** A window refills the schedule soon after its launch, and sends the others each day. */
async function launchAndRefill(page, url) {
  await page.addInitScript(() => {
    window.daysSent = 0;
    window.BroadcastChannel = class extends BroadcastChannel {
      postMessage(message) {
        super.postMessage(message);
        window.daysSent++;
      }
    };
  });
  await page.goto(url);
  await expect.poll(() => page.evaluate(() => window.daysSent)).toBe(30);
}

async function setTime(app, time) {
  await app.byId('settings.notifyTime').fill(time);
  await expect
    .poll(() => app.stored('settings'))
    .toMatchObject({notifyTime: time});
}

async function turnOn({app, page}) {
  await setPermission(page, 'granted');
  await app.tap('tab.settings', 'settings.notify');
  await expect(app.byId('settings.notify')).toBeChecked();
}

test.beforeEach(async ({app, page}) => {
  await page.context().addInitScript(watchNotifications);
  await page.clock.install({time: new Date('2027-01-10T07:00-06:00')});
  await app.launch();
});

test('check 11: with permission denied, the toggle reverts and guides', async ({
  app,
  page,
}) => {
  await setPermission(page, 'denied');
  await app.tap('tab.settings', 'settings.notify');
  await expect(app.text(GUIDANCE)).toBeVisible();
  await expect(app.byId('settings.notify')).not.toBeChecked();

  await setPermission(page, 'granted');
  await expect(app.byId('settings.notify')).toBeChecked();
  await expect(app.text(GUIDANCE)).toBeHidden();
});

test('a browser that has no notifications says so', async ({app, page}) => {
  await page.evaluate(() => delete window.Notification);
  await app.tap('tab.settings', 'settings.notify');
  await expect(
    app.text('Este navegador no muestra notificaciones'),
  ).toBeVisible();
  await expect(app.text(GUIDANCE)).toBeHidden();
  await expect(app.byId('settings.notify')).not.toBeChecked();
});

test.describe('as in Chrome on Android', () => {
  test.use({serviceWorkers: 'allow'});

  test('the worker shows it, and a tap opens that day’s hymn', async ({
    app,
    context,
    page,
  }) => {
    await page.evaluate(() => {
      window.Notification = new Proxy(Notification, {
        construct() {
          throw new TypeError('Illegal constructor');
        },
      });
    });
    await turnOn({app, page});
    await page.evaluate(() => navigator.serviceWorker.ready);
    await page.clock.fastForward('02:00:00');

    const [worker] = context.serviceWorkers();
    const bodies = () =>
      worker.evaluate(async () =>
        (await self.registration.getNotifications()).map(({body}) => body),
      );
    await expect.poll(bodies).toHaveLength(1);
    const [body] = await bodies();
    await worker.evaluate(async () => {
      const [notification] = await self.registration.getNotifications();
      self.dispatchEvent(
        new self.NotificationEvent('notificationclick', {notification}),
      );
    });
    await app.expectHymn(parseInt(body, 10));
  });
});

test.describe('with permission granted', () => {
  test.beforeEach(turnOn);

  test('Settings says that it arrives only while the app is open', async ({
    app,
  }) => {
    await expect(app.byId('settings.notify')).toContainText(
      'solo llega mientras la aplicación está abierta',
    );
  });

  test('check 11: it arrives at its time, and a click opens that day’s hymn', async ({
    app,
    page,
  }) => {
    await setTime(app, '07:30');
    await page.clock.fastForward('25:00');
    expect(await notificationsIn(page)).toEqual([]);
    await page.clock.fastForward('01:00:00');
    const [{title, body}, ...others] = await notificationsIn(page);
    expect([title, others]).toEqual(['Himno del día', []]);

    // The system's tray is out of a test's reach.
    await page.evaluate(() =>
      window.notifications[0].dispatchEvent(new Event('click')),
    );
    const [number, hymnTitle] = body.split(' · ');
    await app.expectHymn(number);
    await app.tap('nav.back', 'tab.home');
    await expect(app.byId('home.daily')).toContainText(number);
    await expect(app.byId('home.daily')).toContainText(hymnTitle);
  });

  test('the time lasts through a restart, and all 30 days arrive once', async ({
    app,
    page,
  }) => {
    await setTime(app, '21:15');
    await launchAndRefill(page, app.url);
    await app.tap('tab.settings');
    await expect(app.byId('settings.notifyTime')).toHaveValue('21:15');
    await page.clock.fastForward('15:00:00');
    for (let day = 1; day <= 31; day++) {
      expect(await notificationsIn(page)).toHaveLength(Math.min(day, 30));
      await page.clock.fastForward('24:00:00');
    }
  });

  test('after three days asleep, only today’s arrives', async ({app, page}) => {
    await page.clock.fastForward((3 * 24 + 2) * 60 * 60 * 1000);
    const [{body}, ...others] = await notificationsIn(page);
    expect(others).toEqual([]);
    await app.tap('tab.home');
    await expect(app.byId('home.daily')).toContainText(body.split(' · ')[1]);
  });

  test('turned off, nothing arrives in this window or another', async ({
    app,
    context,
    page,
  }) => {
    const other = await context.newPage();
    await launchAndRefill(other, app.url);
    await page.clock.fastForward('02:00:00');
    await expect.poll(() => notificationsIn(other)).toHaveLength(1);

    await app.tap('settings.notify');
    await other.getByTestId('tab.settings').click();
    await expect(other.getByTestId('settings.notify')).not.toBeChecked();
    await page.clock.fastForward('48:00:00');
    expect(await notificationsIn(page)).toHaveLength(1);
    expect(await notificationsIn(other)).toHaveLength(1);
  });

  test('a permission that is withdrawn shows on return', async ({
    app,
    page,
  }) => {
    await app.setHidden(true);
    await setPermission(page, 'denied');
    await expect
      .poll(() => page.evaluate(() => Notification.permission))
      .toBe('denied');
    await app.setHidden(false);
    await expect(app.text(GUIDANCE)).toBeVisible();
    await expect(app.byId('settings.notify')).not.toBeChecked();
  });
});
