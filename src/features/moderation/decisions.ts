import { t } from 'i18next';
import type { Schema } from '../../shared/api/schema';

export type Decision = Omit<Schema<'ReportDecisionRequest'>, 'id'>;
export type QueueEntry = Schema<'ModerationQueueEntry'>;

type Outcome = Pick<Schema<'ModerationAction'>, 'type' | 'targetType' | 'suspensionLength'>;

export function getActionType(decision: Decision): Schema<'ModerationActionType'> {
  if (decision.suspensionLength) {
    return decision.removeContent ? 'removeAndSuspend' : 'suspend';
  }
  return decision.removeContent ? 'remove' : 'dismiss';
}

/** The wording context of a target type: removing a profile only clears it. */
export function getRemovalContext(targetType?: Schema<'ReportTargetType'>) {
  return targetType === 'user' ? targetType : undefined;
}

/** Words an action, such as "Reply removed, suspended for 7 days". */
export function describeOutcome({ type, targetType, suspensionLength }: Outcome): string {
  return t(`moderation:outcomes.${type}`, {
    context: getRemovalContext(targetType),
    target: targetType ? t(`moderation:targetTypes.${targetType}`) : '',
    duration: suspensionLength ? t(`moderation:suspension.durations.${suspensionLength}`) : '',
  });
}

/** Returns the entry after `reportId`. After the last entry, or an unlisted one, it is the first. */
export function findNextReportId(entries: QueueEntry[], reportId: string): string | undefined {
  const nextIndex = entries.findIndex((entry) => entry.id === reportId) + 1;
  return (entries[nextIndex] ?? entries.find((entry) => entry.id !== reportId))?.id;
}
