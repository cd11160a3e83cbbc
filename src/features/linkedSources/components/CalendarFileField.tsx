import {StyleSheet} from 'react-native';

import {formatFileSize} from '../../../api/media';
import {Field, IconTile, ListGroup, ListRow} from '../../../components';
import type {LocalFile} from '../../../services/files';

type CalendarFileFieldProps = {
  file: LocalFile | null;
  error?: string;
  onPick: () => void;
};

export function CalendarFileField({
  file,
  error,
  onPick,
}: CalendarFileFieldProps) {
  return (
    <Field
      label="Calendar file"
      hint="Export it from Google Calendar, Apple Calendar or your booking tool. We delete the file once it’s read."
      error={error}>
      <ListGroup>
        <ListRow
          title={file?.name ?? 'Choose a file'}
          subtitle={
            file
              ? `${formatFileSize(file.sizeBytes)} · Tap to change`
              : '.ics, up to 5 MB'
          }
          leading={
            <IconTile
              icon={file ? 'calendar-check' : 'tray-arrow-up'}
              tone="accent"
            />
          }
          onPress={onPick}
          style={styles.row}
        />
      </ListGroup>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: 64},
});
