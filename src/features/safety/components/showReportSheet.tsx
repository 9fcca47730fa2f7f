import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createId } from '../../../shared/api/createId';
import { countCharacters, fieldLimits } from '../../../shared/api/fieldLimits';
import { getErrorMessage } from '../../../shared/api/getErrorMessage';
import type { Schema } from '../../../shared/api/schema';
import { Button } from '../../../shared/components/Button';
import { ErrorText } from '../../../shared/components/forms/ErrorText';
import { TextField } from '../../../shared/components/forms/TextField';
import { OptionRow } from '../../../shared/components/OptionRow';
import { Sheet } from '../../../shared/components/sheet/Sheet';
import { useCloseSheet } from '../../../shared/components/sheet/sheetContext';
import { showSheet } from '../../../shared/components/sheet/sheetStore';
import { showToast } from '../../../shared/components/toast/toastStore';
import { reportReasons } from '../reportReasons';
import { createReport } from '../services/safetyApi';

export interface ReportTarget {
  type: Schema<'ReportTargetType'>;
  id: string;
}

function ReportSheet({ target }: { target: ReportTarget }) {
  const { t } = useTranslation('safety');
  const closeSheet = useCloseSheet();
  const [reportId] = useState(createId);
  const [reason, setReason] = useState<Schema<'ReportReason'>>();
  const [note, setNote] = useState('');
  const report = useMutation({
    mutationFn: createReport,
    onSuccess: () => {
      closeSheet();
      showToast(t('report.sent'));
    },
  });

  function sendReport() {
    if (reason) {
      report.mutate({ id: reportId, targetType: target.type, targetId: target.id, reason, note });
    }
  }

  return (
    <Sheet
      title={t(`report.titles.${target.type}`)}
      subtitle={t(target.type === 'message' ? 'report.privateMessage' : 'report.anonymous')}
    >
      <View role="radiogroup" aria-label={t('report.reasonLabel')} className="gap-2">
        {reportReasons.map((option) => (
          <OptionRow
            key={option}
            label={t(`reasons.${option}`)}
            isSelected={option === reason}
            onPress={() => setReason(option)}
          />
        ))}
      </View>
      <TextField
        label={t('report.noteLabel')}
        isLabelHidden
        placeholder={t('report.notePlaceholder')}
        value={note}
        onChangeText={setNote}
        maxLength={fieldLimits.reportNote.max}
      />
      <ErrorText message={report.error ? getErrorMessage(report.error) : undefined} />
      <Button
        label={t('report.send')}
        isBusy={report.isPending}
        isDisabled={!reason || countCharacters(note) > fieldLimits.reportNote.max}
        onPress={sendReport}
        className="mt-1"
      />
    </Sheet>
  );
}

export function showReportSheet(target: ReportTarget): void {
  showSheet(<ReportSheet target={target} />);
}
