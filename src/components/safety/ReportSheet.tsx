import {View} from 'react-native';
import {getErrorMessage} from '../../api/apiError';
import type {ReportReason} from '../../api/generated';
import {useCreateReport} from '../../api/safety';
import {usePersistedState} from '../../offline/usePersistedState';
import {Button} from '../controls/Button';
import {RadioMark} from '../controls/RadioMark';
import {Banner} from '../feedback/Banner';
import {showToast} from '../feedback/toast';
import {TextField} from '../forms/TextField';
import {ListRow} from '../lists/ListRow';
import {Sheet} from '../sheets/Sheet';
import {
  CONTENT_TYPES,
  getReportReasons,
  MAX_REASON_LENGTH,
  REPORT_REASON_LABELS,
  type NamedContent,
} from './safetyText';

type ReportSheetProps = {
  content: NamedContent;
  isOpen: boolean;
  onClose: () => void;
};

type ReportDraft = {reason?: ReportReason; details: string};

/** What was entered stays on the device until the report is sent. */
export function ReportSheet({content, isOpen, onClose}: ReportSheetProps) {
  const {targetType, targetId} = content;
  const createReport = useCreateReport();
  const [draft, setDraft, clearDraft] = usePersistedState<ReportDraft>(
    `draft/report/${targetId}`,
    {details: ''},
  );
  const {reason, details} = draft;

  function handleSuccess() {
    onClose();
    clearDraft();
    showToast('Thanks. A moderator will take a look.', {tone: 'success'});
  }

  function sendReport() {
    if (reason) {
      createReport.mutate(
        {targetType, targetId, reason, details},
        {onSuccess: handleSuccess},
      );
    }
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={`Report this ${CONTENT_TYPES[targetType].noun}`}
      message="What’s wrong with it? Nobody is told who reported it.">
      <View role="radiogroup">
        {getReportReasons(targetType).map(option => (
          <ListRow
            key={option}
            isFlush
            role="radio"
            aria-checked={option === reason}
            accessibilityLabel={REPORT_REASON_LABELS[option]}
            title={REPORT_REASON_LABELS[option]}
            accessory={<RadioMark isSelected={option === reason} />}
            onPress={() => setDraft({...draft, reason: option})}
          />
        ))}
      </View>
      <TextField
        label="Details (optional)"
        value={details}
        onChangeText={text => setDraft({...draft, details: text})}
        maxLength={MAX_REASON_LENGTH}
        multiline
      />
      {createReport.isError && (
        <Banner
          tone="danger"
          title="Not sent yet"
          message={getErrorMessage(createReport.error)}
        />
      )}
      <Button
        label={createReport.isError ? 'Retry' : 'Send report'}
        isDisabled={!reason}
        isLoading={createReport.isPending}
        onPress={sendReport}
      />
    </Sheet>
  );
}
