import type {ReactNode} from 'react';
import {StyleSheet, Text} from 'react-native';
import {useElapsedSeconds} from '../../hooks/useElapsedSeconds';
import {formatDuration} from '../../text/formatting';
import type {JobStatus} from '../../text/projectStatus';

function ElapsedTime({startedAt}: {startedAt: string}): ReactNode {
  return <Text style={styles.time}>{` · ${formatDuration(useElapsedSeconds(startedAt))}`}</Text>;
}

interface JobStatusTextProps {
  status: JobStatus;
}

/** The label and a running job's elapsed time, as the content of an `AppText`. */
export function JobStatusText({status: {label, startedAt}}: JobStatusTextProps): ReactNode {
  return (
    <>
      {label}
      {startedAt && <ElapsedTime startedAt={startedAt} />}
    </>
  );
}

const styles = StyleSheet.create({
  time: {fontVariant: ['tabular-nums']},
});
