import type {ReactNode} from 'react';
import {Tile} from '../../../components/Tile';
import {TileBadge} from '../../../components/TileBadge';
import {TileStrip} from '../../../components/TileStrip';
import type {AiResult} from '../../../project/aiResult';
import type {Project} from '../../../project/project';
import {getBaseResult} from '../../../project/projectResults';
import {useAppContext} from '../../../providers/AppContextProvider';
import {describeTake, getResultName} from '../../../text/aiJobText';
import {queueAiEdit} from '../../../workflows/projects/editProject';
import {selectProjectResult} from '../../../workflows/projects/selectProjectResult';
import {TileImage} from '../dock/TileImage';

interface ResultTileProps {
  project: Project;
  /** Undefined for the source photo. */
  result: AiResult | undefined;
}

function ResultTile({project, result}: ResultTileProps): ReactNode {
  const context = useAppContext();
  const name = getResultName(result);
  const take = result && describeTake(project.aiResults, result);
  const uri = context.services.fileStorage.getUri(result?.path ?? project.previewUri);

  return (
    <Tile
      label={name}
      accessibilityLabel={[name, take, result?.isNew && 'new'].filter(Boolean).join(', ')}
      isSelected={result === getBaseResult(project)}
      onPress={() => {
        queueAiEdit(context, project.id, null);
        selectProjectResult(context, project, result);
      }}
    >
      <TileImage uri={uri} />
      {result?.isNew ? (
        <TileBadge label="New" icon="sparkles" />
      ) : (
        take && <TileBadge label={take} />
      )}
    </Tile>
  );
}

/** The source photo and then every paid result, newest first. */
export function ResultsPanel({project}: {project: Project}): ReactNode {
  const results = [undefined, ...[...project.aiResults].reverse()];
  return (
    <TileStrip selectedIndex={results.indexOf(getBaseResult(project))}>
      {results.map(result => (
        <ResultTile key={result?.jobId ?? 'source'} project={project} result={result} />
      ))}
    </TileStrip>
  );
}
