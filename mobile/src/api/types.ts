import type { components } from './generated/schema';

export type Schemas = components['schemas'];

export type Area = Schemas['AreaRow'];
export type Company = Schemas['CompanyRow'];
export type Holiday = Schemas['HolidayRow'];
export type Inspection = Schemas['InspectionRow'];
export type Member = Schemas['MemberRow'];
export type Point = Schemas['PointRow'];
export type Property = Schemas['PropertyRow'];
export type Rating = Schemas['RatingRow'];
export type Recipient = Schemas['RecipientRow'];
export type Report = Schemas['ReportRow'];
export type Task = Schemas['TaskRow'];
export type TaskEvent = Schemas['TaskEventRow'];
export type Template = Schemas['TemplateRow'];

export type AreaKind = Schemas['AreaKind'];
export type ChecklistItem = Schemas['ChecklistItem'];
export type CompanyStatus = Schemas['CompanyStatus'];
export type ErrorCode = Schemas['ErrorCode'];
export type Locale = Schemas['Locale'];
export type Mark = Schemas['Mark'];
export type MarkPoint = Schemas['MarkPoint'];
export type MediaKind = Schemas['MediaKind'];
export type PhotoMarks = Rating['photoMarks'];
export type RatingResult = Schemas['RatingResult'];
export type Rendition = Schemas['Rendition'];
export type TaskStatus = Schemas['TaskStatus'];

export type Change = Schemas['PushRequest']['changes'][number];
export type ChangeOf<Type extends Change['type']> = Extract<Change, { type: Type }>;
export type ChangeResult = Schemas['ChangeResult'];
export type PullPage = Schemas['PullResponse'];
