import type { TFunction } from 'i18next';

import type { Rejection } from '../../sync/outboxSummary';

export function getRejectionTitle(t: TFunction<'sync'>, { changes }: Rejection): string {
  const type = changes.at(-1)?.type ?? 'ratePoint';
  return t(`rejected.title.${type}`);
}

export function getRejectionReason(t: TFunction<'sync'>, rejection: Rejection): string {
  const { title } = rejection.subject;
  switch (rejection.code) {
    case 'task_status_changed':
      return t(`rejected.task.${rejection.taskStatus ?? 'open'}`, { title });
    case 'inspection_completed':
      return t('rejected.completed', { title });
    case 'inspection_discarded':
      return t('rejected.discarded', { title });
    case 'not_found':
      return t('rejected.noAccess', { title });
    case 'forbidden':
      return t('rejected.forbidden', { title });
    default:
      return t('rejected.other', { title });
  }
}
