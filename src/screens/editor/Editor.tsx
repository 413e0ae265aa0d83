import {type ReactNode, useState} from 'react';
import {isAestheticId} from '../../catalog/aiEditIds';
import type {AiEditChoice} from '../../catalog/aiEdits';
import {useApproximation} from '../../hooks/queries/useApproximation';
import type {Project} from '../../project/project';
import {findMatchingResult} from '../../project/projectResults';
import {AiFailure} from './ai/AiFailure';
import {AiProgress} from './ai/AiProgress';
import {useAiEdits} from './ai/useAiEdits';
import {useLateResultToast, useSeenResult} from './ai/useNewResults';
import {EditorCanvas} from './canvas/EditorCanvas';
import {useScenes} from './canvas/useScenes';
import {CropEditor} from './crop/CropEditor';
import {Dock} from './dock/Dock';
import {ToolOptions, ToolPanel} from './dock/ToolPanel';
import {getInitialTool, isAiTool, type Tool} from './dock/tools';
import {EditorHeader} from './EditorHeader';
import {CaptionSheet} from './frames/CaptionSheet';
import {HistoryPanel} from './history/HistoryPanel';
import {ProjectErrorState} from './ProjectErrorState';
import {useEditSession} from './useEditSession';

/** Returns the queued edit that the canvas previews: an aesthetic that the user does not own. */
function getPreviewedEdit(project: Project, tool: Tool): AiEditChoice | null {
  const edit = project.queuedEdit;
  const isPreviewed =
    edit && isAiTool(tool) && isAestheticId(edit.editId) && !findMatchingResult(project, edit);
  return isPreviewed ? edit : null;
}

interface EditorProps {
  project: Project;
}

export function Editor({project}: EditorProps): ReactNode {
  const session = useEditSession(project);
  const aiEdits = useAiEdits(project);
  const [panelTool, setPanelTool] = useState(() => getInitialTool(project));
  const [isCropping, setIsCropping] = useState(false);
  const [isHistoryOpen, setIsHistoryOpen] = useState(false);
  const isProcessing = aiEdits.run !== undefined;
  const previewedEdit =
    project.jobFailure || isHistoryOpen ? null : getPreviewedEdit(project, panelTool);
  const approximation = useApproximation(project, previewedEdit);
  const {scenes, error} = useScenes(session, {
    approximation,
    comparesResults: panelTool === 'results' && !isHistoryOpen,
  });
  useSeenResult(project);
  useLateResultToast(project);

  function selectTool(tool: Tool): void {
    setIsCropping(tool === 'crop');
    if (tool !== 'crop') {
      setPanelTool(tool);
    }
    session.selectedStickerId.set(null);
  }

  function renderControls(): ReactNode {
    if (aiEdits.run) {
      return <AiProgress run={aiEdits.run} onCancel={aiEdits.cancelEdit} />;
    }
    if (isHistoryOpen) {
      return <HistoryPanel project={project} onClose={() => setIsHistoryOpen(false)} />;
    }
    if (project.jobFailure) {
      return (
        <AiFailure project={project} failure={project.jobFailure} onRetry={aiEdits.applyEdit} />
      );
    }
    const hasNewResult = project.aiResults.some(
      ({isNew, path}) => isNew && path !== project.baseUri,
    );
    return (
      <>
        <ToolOptions tool={panelTool} session={session} aiEdits={aiEdits} />
        <Dock tool={panelTool} hasNewResult={hasNewResult} onSelectTool={selectTool}>
          <ToolPanel tool={panelTool} session={session} aiEdits={aiEdits} />
        </Dock>
      </>
    );
  }

  if (error) {
    return (
      <>
        <EditorHeader project={project} isDisabled={isProcessing} hasImageError />
        <ProjectErrorState error={error} />
      </>
    );
  }

  if (isCropping && scenes) {
    return (
      <CropEditor
        session={session}
        initialScene={scenes.edited}
        onExit={(nextTool = panelTool) => selectTool(nextTool)}
      />
    );
  }

  return (
    <>
      <EditorHeader
        project={project}
        isDisabled={isProcessing}
        isHistoryOpen={isHistoryOpen}
        onToggleHistory={() => setIsHistoryOpen(!isHistoryOpen)}
        previewedEdit={
          previewedEdit
            ? {edit: previewedEdit, onApply: () => aiEdits.applyEdit(previewedEdit)}
            : undefined
        }
      />
      <EditorCanvas
        session={session}
        scenes={scenes}
        isProcessing={isProcessing}
        isApproximate={approximation !== undefined}
      />
      {renderControls()}
      {/* Outside the controls, so that it stays mounted when a job's state replaces them. */}
      <CaptionSheet session={session} />
    </>
  );
}
