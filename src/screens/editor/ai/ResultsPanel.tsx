import {memo, type ReactNode} from 'react';
import {Tile} from '../../../components/Tile';
import {TileBadge} from '../../../components/TileBadge';
import {VirtualizedTileStrip} from '../../../components/TileStrip';
import type {AiResult} from '../../../project/aiResult';
import type {Project} from '../../../project/project';
import {getBaseResult} from '../../../project/projectResults';
import {useAppContext} from '../../../providers/AppContextProvider';
import {describeTake, getResultName} from '../../../text/aiJobText';
import {queueAiEdit} from '../../../workflows/projects/editProject';
import {selectProjectResult} from '../../../workflows/projects/selectProjectResult';
import {TileImage} from '../dock/TileImage';

interface ResultTileProps {
  projectId: string;
  /** Undefined for the source photo. */
  result: AiResult | undefined;
  imagePath: string;
  takeLabel: string | null;
  isSelected: boolean;
}

function ResultTile({
  projectId,
  result,
  imagePath,
  takeLabel,
  isSelected,
}: ResultTileProps): ReactNode {
  const context = useAppContext();
  const name = getResultName(result);

  return (
    <Tile
      label={name}
      accessibilityLabel={[name, takeLabel, result?.isNew && 'new'].filter(Boolean).join(', ')}
      isSelected={isSelected}
      onPress={() => {
        queueAiEdit(context, projectId, null);
        selectProjectResult(context, projectId, result);
      }}
    >
      <TileImage uri={context.services.fileStorage.getUri(imagePath)} />
      {result?.isNew ? (
        <TileBadge label="New" icon="sparkles" />
      ) : (
        takeLabel && <TileBadge label={takeLabel} />
      )}
    </Tile>
  );
}

const MemoizedResultTile = memo(ResultTile);

/** The source photo and then every paid result, newest first. */
export function ResultsPanel({project}: {project: Project}): ReactNode {
  const results = [undefined, ...[...project.aiResults].reverse()];
  const baseResult = getBaseResult(project);
  return (
    <VirtualizedTileStrip selectedIndex={results.indexOf(baseResult)}>
      {results.map(result => (
        <MemoizedResultTile
          key={result?.jobId ?? 'source'}
          projectId={project.id}
          result={result}
          imagePath={result?.path ?? project.previewUri}
          takeLabel={result ? describeTake(project.aiResults, result) : null}
          isSelected={result === baseResult}
        />
      ))}
    </VirtualizedTileStrip>
  );
}
