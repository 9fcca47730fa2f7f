import type { Schema } from '../../shared/api/schema';
import type { Feature } from '../../shared/navigation/types';
import { AuditLogScreen } from './screens/AuditLogScreen';
import { ModerationQueueScreen } from './screens/ModerationQueueScreen';
import { ReportDetailScreen } from './screens/ReportDetailScreen';
import { SuspensionsScreen } from './screens/SuspensionsScreen';

export interface ModerationParamList {
  ModerationQueue: undefined;
  /** `reason` is the filter of the queue in which the next report is found. */
  ReportDetail: { reportId: string; reason?: Schema<'ReportReason'> };
  Suspensions: undefined;
  AuditLog: undefined;
}

export const moderationFeature: Feature<ModerationParamList> = {
  routes: {
    ModerationQueue: { component: ModerationQueueScreen, path: 'moderation' },
    ReportDetail: { component: ReportDetailScreen, path: 'moderation/reports/:reportId' },
    Suspensions: { component: SuspensionsScreen },
    AuditLog: { component: AuditLogScreen },
  },
};
