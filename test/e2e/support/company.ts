import { randomUUID } from 'node:crypto';

import { completeInspection, pullRows, reportTaskDone, type TestArea } from './inspections';
import type { TestServer } from './testServer';
import { registerCompany, signInByEmail, signInByPin, type User } from './users';

const DEFAULT_LABELS = [
  'Floor clean and dry',
  'Taps free of limescale',
  'Mirrors free of streaks',
  'Bins emptied',
];

async function inviteSiteManager(server: TestServer, admin: User, name: string, email: string) {
  await admin.api.post('/members/invitations', { id: randomUUID(), name, email });
  return signInByEmail(server, email);
}

async function createForeman(server: TestServer, admin: User, name: string, pin = '4711') {
  const { url } = await admin.api.post('/members/foremen', { id: randomUUID(), name, pin });
  return signInByPin(server, url.split('/').at(-1), pin);
}

async function createArea(admin: User, propertyId: string, values: object): Promise<TestArea> {
  const defaults = { name: 'Restroom, 2nd floor', kind: 'restroom', labels: DEFAULT_LABELS };
  const area = { id: randomUUID(), ...defaults, ...values };
  await admin.api.post(`/properties/${propertyId}/areas`, area);
  const { points = [] } = await pullRows(admin);
  return {
    ...area,
    points: points
      .filter((point) => point.areaId === area.id)
      .sort((first, second) => first.sortIndex - second.sortIndex),
  };
}

/** A company in its trial with one member of each role and no property, created over the API. */
export async function createCompany(server: TestServer, locale = 'en') {
  const admin = await registerCompany(server, {
    email: 'anna@example.com',
    name: 'Anna Berger',
    companyName: 'Berger Cleaning',
    locale,
  });
  const [siteManager, foreman] = await Promise.all([
    inviteSiteManager(server, admin, 'Tom Keller', 'tom@example.com'),
    createForeman(server, admin, 'Piotr Nowak'),
  ]);

  return {
    admin,
    siteManager,
    foreman,
    inviteSiteManager: (name: string, email: string) =>
      inviteSiteManager(server, admin, name, email),
    createForeman: (name: string, pin?: string) => createForeman(server, admin, name, pin),

    /** The site manager and the foreman are assigned unless `values` says otherwise. */
    async createProperty(values: object = {}) {
      const property = {
        id: randomUUID(),
        name: 'Hansa Tower',
        siteManagerIds: [siteManager.id],
        defaultForemanId: foreman.id,
        ...values,
      };
      await admin.api.post('/properties', property);
      return property;
    },

    createArea: (propertyId: string, values: object = {}) => createArea(admin, propertyId, values),
    completeInspection: (area: TestArea, deficientCount?: number) =>
      completeInspection(server, siteManager, area, deficientCount),
    reportTaskDone: (taskId: string) => reportTaskDone(server, foreman, taskId),
    pullRows: () => pullRows(admin),
  };
}

export async function createDemoCompany(server: TestServer) {
  const logins = await server.seedDemoCompany();
  const [admin, siteManager, foreman] = await Promise.all([
    signInByEmail(server, logins.adminEmail),
    signInByEmail(server, logins.siteManagerEmail),
    signInByPin(server, logins.foremanLinkToken, logins.foremanPin),
  ]);
  return { admin, siteManager, foreman, pullRows: () => pullRows(admin) };
}
