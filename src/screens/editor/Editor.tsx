import {type ReactNode, useState} from 'react';
import type {AiEditId} from '../../catalog/aiEditIds';
import type {Project} from '../../project/project';
import {AiBar} from './ai/AiBar';
import {AiProgress} from './ai/AiProgress';
import {useAiEdits} from './ai/useAiEdits';
import {EditorCanvas} from './canvas/EditorCanvas';
import {useScenes} from './canvas/useScenes';
import {CropEditor} from './crop/CropEditor';
import {Dock} from './dock/Dock';
import {ToolPanel} from './dock/ToolPanel';
import type {PanelTool, Tool} from './dock/tools';
import {EditorHeader} from './EditorHeader';
import {ProjectErrorState} from './ProjectErrorState';
import {useEditSession} from './useEditSession';

interface EditorProps {
  project: Project;
  initialQueuedEditId: AiEditId | undefined;
}

export function Editor({project, initialQueuedEditId}: EditorProps): ReactNode {
  const session = useEditSession(project);
  const aiEdits = useAiEdits(project.id, initialQueuedEditId);
  const {scenes, error} = useScenes(session);
  const [panelTool, setPanelTool] = useState<PanelTool>(
    initialQueuedEditId ? 'aesthetics' : 'filters',
  );
  const [isCropping, setIsCropping] = useState(false);
  const isProcessing = aiEdits.run !== undefined;

  function selectTool(tool: Tool): void {
    setIsCropping(tool === 'crop');
    if (tool !== 'crop') {
      setPanelTool(tool);
    }
    session.selectedStickerId.set(null);
  }

  if (error) {
    return (
      <>
        <EditorHeader project={project} isDisabled={isProcessing} />
        <ProjectErrorState error={error} />
      </>
    );
  }
  if (isCropping && scenes && !isProcessing) {
    return (
      <CropEditor
        key={session.state.baseUri}
        session={session}
        image={scenes.edited.image}
        onExit={(nextTool = panelTool) => selectTool(nextTool)}
      />
    );
  }
  return (
    <>
      <EditorHeader project={project} isDisabled={isProcessing} />
      <EditorCanvas
        session={session}
        scenes={scenes}
        isProcessing={isProcessing}
        tool={panelTool}
      />
      {aiEdits.run ? (
        <AiProgress run={aiEdits.run} onCancel={aiEdits.cancelEdit} />
      ) : (
        <>
          <AiBar session={session} aiEdits={aiEdits} />
          <Dock tool={panelTool} onSelectTool={selectTool}>
            <ToolPanel tool={panelTool} session={session} aiEdits={aiEdits} />
          </Dock>
        </>
      )}
    </>
  );
}
