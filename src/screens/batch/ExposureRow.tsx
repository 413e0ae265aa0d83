import type {ReactNode} from 'react';
import {BusyOverlay} from '../../components/BusyOverlay';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {Switch} from '../../components/Switch';
import {useWorkflow} from '../../hooks/useWorkflow';
import type {Batch} from '../../project/batch';
import {matchExposure} from '../../workflows/batch/matchExposure';

/** "Even out light". The photos are measured under an overlay, so that Apply waits for the result. */
export function ExposureRow({batch}: {batch: Batch}): ReactNode {
  const matchMutation = useWorkflow(matchExposure);
  return (
    <Card>
      <ListRow
        icon="sunny"
        title="Even out light"
        detail={batch.sourceProjectId ? 'As bright as your print' : 'All equally bright'}
        accessory={
          <Switch
            label="Even out light"
            isOn={batch.isExposureMatched}
            onChange={matchMutation.mutate}
          />
        }
      />
      {matchMutation.isPending && <BusyOverlay label="Adjusting the light" />}
    </Card>
  );
}
