import {type ReactNode, useState} from 'react';
import {StyleSheet} from 'react-native';
import {hasAiJobErrorCode} from '../../../api/AiJobError';
import {getAiEdit} from '../../../catalog/aiEdits';
import {Button} from '../../../components/Button';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {FadeIn} from '../../../components/FadeIn';
import {Notice} from '../../../components/Notice';
import {useWorkflow} from '../../../hooks/useWorkflow';
import type {AiOp} from '../../../project/op';
import {applyUnappliedOp, removeUnappliedOp} from '../../../project/pendingJobs';
import type {Project} from '../../../project/project';
import type {AiJobFailure} from '../../../store/aiJobStore';
import {getErrorMessage} from '../../../text/errorMessages';
import {formatCount} from '../../../text/formatting';
import {SPACING} from '../../../theme/layout';
import type {EditSession} from '../useEditSession';
import {ApplyBar} from './ApplyBar';
import type {AiEdits} from './useAiEdits';

function UnappliedResultBar({session, op}: {session: EditSession; op: AiOp}): ReactNode {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const {mutate: resolveOp} = useWorkflow(
    ({stores}, resolve: (project: Project, aiOp: AiOp) => Project) =>
      stores.projects.updateProject(session.project.id, project => resolve(project, op)),
  );
  return (
    <>
      <ApplyBar
        session={session}
        editId={op.params.editId}
        description="Ready, and already paid for"
        cost={0}
        onApply={() => resolveOp(applyUnappliedOp)}
        onDismiss={() => setIsConfirmingDiscard(true)}
      />
      <ConfirmSheet
        isVisible={isConfirmingDiscard}
        icon="trash"
        title="Discard this result?"
        message="It's already paid for, and discarding it doesn't return the credits."
        confirmLabel="Discard result"
        cancelLabel="Keep it"
        onConfirm={() => resolveOp(removeUnappliedOp)}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}

/** A job that is still pending may have a paid result, which a retry only downloads. */
function formatRetryLabel({editId, error}: AiJobFailure, {pendingJobs}: Project): string {
  if (hasAiJobErrorCode(error, ['download_failed'])) {
    return 'Retry';
  }
  const cost = formatCount(getAiEdit(editId).cost, 'credit');
  const isPending = pendingJobs.some(job => job.editId === editId);
  return isPending ? `Retry · up to ${cost}` : `Retry · ${cost}`;
}

interface AiBarProps {
  session: EditSession;
  aiEdits: AiEdits;
}

/** Above the dock: a failed edit, or else the queued edit, or else a paid result to apply. */
export function AiBar({session, aiEdits}: AiBarProps): ReactNode {
  const {failure, queuedEditId} = aiEdits;
  const [unappliedOp] = session.project.unappliedOps;

  if (failure) {
    const {title, detail} = getErrorMessage(failure.error);
    return (
      <FadeIn style={styles.bar}>
        <Notice tone="error" title={title} detail={detail} onDismiss={aiEdits.dismissFailure}>
          {!hasAiJobErrorCode(failure.error, ['refused']) && (
            <Button
              label={formatRetryLabel(failure, session.project)}
              icon="refresh"
              isCompact
              onPress={() => aiEdits.retryEdit(failure.editId)}
            />
          )}
        </Notice>
      </FadeIn>
    );
  }
  if (queuedEditId) {
    const {description, cost} = getAiEdit(queuedEditId);
    return (
      <FadeIn style={styles.bar}>
        <ApplyBar
          session={session}
          editId={queuedEditId}
          description={description}
          cost={cost}
          onApply={() => aiEdits.applyEdit(queuedEditId)}
          onDismiss={() => aiEdits.queueEdit(undefined)}
        />
      </FadeIn>
    );
  }
  return (
    unappliedOp && (
      <FadeIn key={unappliedOp.id} style={styles.bar}>
        <UnappliedResultBar session={session} op={unappliedOp} />
      </FadeIn>
    )
  );
}

const styles = StyleSheet.create({
  bar: {marginHorizontal: SPACING.md, marginBottom: 10},
});
