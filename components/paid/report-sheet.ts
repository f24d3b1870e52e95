import type { TFunction } from 'i18next';
import { REPORT_REASONS, type ReportReason } from '@/services/contract/choices';
import type { SheetContent } from '../ui/sheet';

export function reportSheet(t: TFunction, onReport: (reason: ReportReason) => void): SheetContent {
  const options = REPORT_REASONS.map((reason) => ({ label: t(`report.${reason}`), run: () => onReport(reason) }));
  return { title: t('report.title'), hint: t('report.hint'), options };
}
