import type {ReactNode} from 'react';
import type {ReportReason} from '../../../api/apiClient';
import {AppText} from '../../../components/AppText';
import {ListCard} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {useWorkflow} from '../../../hooks/useWorkflow';
import type {IconName} from '../../../theme/icons';
import {reportResult} from '../../../workflows/projects/reportResult';

const CHOICES: {reason: ReportReason; title: string; icon: IconName}[] = [
  {reason: 'offensive', title: "It's offensive or harmful", icon: 'warning'},
  {reason: 'sexual', title: "It's sexual", icon: 'eye-off'},
  {reason: 'changed_identity', title: "It's not the same person", icon: 'person'},
  {reason: 'other', title: 'Something else', icon: 'ellipsis-horizontal'},
];

interface ReportFormProps {
  jobId: string;
  onSent: () => void;
}

export function ReportForm({jobId, onSent}: ReportFormProps): ReactNode {
  const reportMutation = useWorkflow(async (context, reason: ReportReason) => {
    await reportResult(context, jobId, reason);
    onSent();
  });
  return (
    <>
      <AppText variant="heading" role="heading">
        What's wrong with it?
      </AppText>
      <ListCard>
        {CHOICES.map(({reason, title, icon}) => (
          <ListRow
            key={reason}
            icon={icon}
            title={title}
            isBusy={reportMutation.isPending && reportMutation.variables === reason}
            onPress={() => reportMutation.mutate(reason)}
          />
        ))}
      </ListCard>
      <AppText variant="caption" color="textSecondary" align="center">
        Your photo isn't sent with the report.
      </AppText>
    </>
  );
}
