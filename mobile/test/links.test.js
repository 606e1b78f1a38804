import { screen, waitFor } from '@testing-library/react-native';
import { openApp, startResort } from './support/phone';

const SERVER = 'https://concierge.example.com';

let resort;
beforeAll(async () => (resort = await startResort()));
afterAll(() => resort.stop());

const session = () => require('../src/stores/session');
beforeEach(() => session().endSession({ wipe: true }));

async function signIn(who) {
  const { token } = await resort.as(who);
  const person = { id: who, name: who };
  const reply = who === 'anna' ? { guest: person } : { staff: { ...person, department: who } };
  await session().startSession({ token, ...reply });
}

const arrivalAt = (app, path) => waitFor(() => expect(app.currentPath()).toBe(path));

test('a welcome card fills in its code, whether it starts the app or finds it open', async () => {
  const app = openApp(`${SERVER}/app/sign-in#K7MP4XQ2`);
  await screen.findByDisplayValue('K7MP 4XQ2');
  app.followLink('concierge://sign-in#R4TN9WC6');
  await screen.findByDisplayValue('R4TN 9WC6');
  expect(app.router.canGoBack()).toBe(false);
});

test('a tag leads to the menu, ordering to its spot, with no second set of tabs', async () => {
  await signIn('anna');
  const app = openApp(`${SERVER}/app`);
  await arrivalAt(app, '/home');

  app.followLink(`${SERVER}/app/spot/TAG14XQ7`);
  await arrivalAt(app, '/order');
  await screen.findAllByText(/Sun bed 14/);
  expect(screen.getAllByRole('tab', { name: 'Home', includeHiddenElements: true })).toHaveLength(1);
});

test('another record opens on a screen of its own, and the same one does not', async () => {
  await signIn('anna');
  const app = openApp(`${SERVER}/app/thread/spa`);
  await arrivalAt(app, '/thread/spa');
  app.followLink(`${SERVER}/app/thread/front`);
  app.followLink(`${SERVER}/app/thread/front`);
  await arrivalAt(app, '/thread/front');
  app.router.back();
  await arrivalAt(app, '/thread/spa');
});

describe('an address', () => {
  function opened(address) {
    const { linking } = require('../src/navigation/linking');
    return linking.getPathFromState(linking.getStateFromPath(address));
  }
  const pathsOf = (...tables) =>
    tables.flatMap(Object.keys).map((pattern) => pattern.replace(/:\w+/g, 'a1'));
  const tables = () => require('../src/navigation/routes');
  const guestPaths = () => pathsOf(tables().TAB_ROUTES, tables().GUEST_ROUTES);
  const staffPaths = () => pathsOf(tables().STAFF_ROUTES);

  test.each([
    ['anna', guestPaths, staffPaths, '/home'],
    ['kitchen', staffPaths, guestPaths, '/staff/board'],
  ])('opens for %s only if it is theirs', async (who, own, others, start) => {
    await signIn(who);
    expect(own().map((path) => opened(`/app${path}`))).toEqual(own());
    for (const path of [...others(), '', '/', '/staff-sign-in'])
      expect(opened(`/app${path}`)).toBe(start);
  });

  test('leads to signing in when nobody is', () => {
    for (const path of [...guestPaths(), ...staffPaths(), '/no/such/page'])
      expect(opened(`/app${path}`)).toBe('/sign-in');
  });

  test('keeps its query, prefers a fixed word to a :part, and may be garbled', async () => {
    await signIn('front');
    const { linking } = require('../src/navigation/linking');
    const routeAt = (address) => linking.getStateFromPath(address).routes[0];
    expect(routeAt('/app/staff/desk/s1/guest?guestId=g%201').params).toEqual({
      id: 's1',
      guestId: 'g 1',
    });
    expect(routeAt('/app/staff/desk/new/').name).toBe('/staff/desk/new');
    expect(routeAt('/app/staff/desk/%E0%A4%A').name).toBe('notFound');
    expect(routeAt('/application').name).toBe('notFound');
  });
});
