import type { MenuItem } from '../../../shared/components/sheet/showMenu';
import { type ReportTarget, showReportSheet } from './showReportSheet';

/** The menu item that opens the report sheet for `target`. */
export function createReportItem(label: string, target: ReportTarget): MenuItem {
  return {
    label,
    icon: 'flag-outline',
    isDestructive: true,
    onPress: () => showReportSheet(target),
  };
}
