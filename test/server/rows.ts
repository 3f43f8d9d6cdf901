/** Row builders. Their default ids refer to each other, so the defaults form one company. */
import type {
  Area,
  Company,
  Inspection,
  Member,
  Point,
  Property,
  Rating,
  Report,
  Task,
} from '../../mobile/src/api/types';

/** Wednesday, 09:41 in Berlin. */
export const NOW = '2027-01-13T08:41:00.000Z';

function defineBuilder<Row>(defaults: Row): (overrides?: Partial<Row>) => Row {
  return (overrides) => ({ ...defaults, ...overrides });
}

export const buildCompany = defineBuilder<Company>({
  id: 'company-1',
  name: 'Nordglanz',
  locale: 'en',
  status: 'active',
  trialEndsAt: '2027-01-20T08:41:00.000Z',
  holidayRegion: null,
  logoKey: null,
});

export const buildMember = defineBuilder<Member>({
  id: 'member-1',
  role: 'admin',
  name: 'Anna Berger',
  email: 'anna@example.com',
  locale: 'en',
  active: true,
  morningEmailEnabled: true,
  lockedUntil: null,
  pinResetRequired: false,
});

export const buildForeman = defineBuilder<Member>(
  buildMember({ id: 'foreman-1', role: 'foreman', name: 'Piotr Nowak', email: null }),
);

export const buildProperty = defineBuilder<Property>({
  id: 'property-1',
  name: 'Hansa Tower',
  addressText: 'Am Sandtorkai 1, Hamburg',
  siteManagerIds: [],
  defaultForemanId: 'foreman-1',
  reportLocale: 'en',
  targetRate: null,
  active: true,
  createdAt: '2026-12-01T08:00:00.000Z',
});

export const buildArea = defineBuilder<Area>({
  id: 'area-1',
  propertyId: 'property-1',
  name: 'Restroom, 2nd floor',
  kind: 'restroom',
  sortIndex: 0,
  active: true,
});

export const buildPoint = defineBuilder<Point>({
  id: 'point-1',
  areaId: 'area-1',
  label: 'Floor clean and dry',
  sortIndex: 0,
  active: true,
  recentNotes: [],
});

export const buildInspection = defineBuilder<Inspection>({
  id: 'inspection-1',
  propertyId: 'property-1',
  areaId: 'area-1',
  areaName: 'Restroom, 2nd floor',
  inspectorId: 'member-1',
  inspectorName: 'Anna Berger',
  status: 'inProgress',
  checklist: [{ pointId: 'point-1', label: 'Floor clean and dry' }],
  startedAt: '2027-01-13T08:00:00.000Z',
  updatedAt: '2027-01-13T08:00:00.000Z',
  completedAt: null,
  okCount: 0,
  deficientCount: 0,
  managerSignatureKey: null,
  contactName: null,
  contactSignatureKey: null,
});

export const buildRating = defineBuilder<Rating>({
  id: 'rating-1',
  inspectionId: 'inspection-1',
  pointId: 'point-1',
  result: 'ok',
  note: null,
  photoKeys: [],
  photoMarks: {},
  ratedAt: '2027-01-13T08:01:00.000Z',
  ratedById: 'member-1',
});

export const buildTask = defineBuilder<Task>({
  id: 'task-1',
  ratingId: 'rating-1',
  inspectionId: 'inspection-1',
  propertyId: 'property-1',
  areaId: 'area-1',
  pointId: 'point-1',
  propertyName: 'Hansa Tower',
  areaName: 'Restroom, 2nd floor',
  pointLabel: 'Floor clean and dry',
  note: 'Puddle under the basin',
  photoKeys: [],
  photoMarks: {},
  foundAt: '2027-01-13T08:01:00.000Z',
  createdAt: '2027-01-13T08:05:00.000Z',
  foremanId: 'foreman-1',
  status: 'open',
  dueDate: '2027-01-14',
  attemptCount: 0,
  doneAt: null,
  donePhotoKeys: [],
  returnReason: null,
  approvedAt: null,
  events: [],
});

export const buildReport = defineBuilder<Report>({
  id: 'report-1',
  propertyId: 'property-1',
  month: '2026-12',
  status: 'sent',
  failureReason: null,
  sentAt: '2027-01-01T05:00:00.000Z',
  complianceRate: 90,
  recipientCount: 1,
  outdated: false,
});
