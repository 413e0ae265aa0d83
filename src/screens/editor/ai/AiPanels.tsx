import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AESTHETIC_IDS, type AiEditId, RETOUCH_IDS} from '../../../catalog/aiEditIds';
import {createDefaultChoice, getAiEdit} from '../../../catalog/aiEdits';
import {RETOUCHES, type RetouchGroup} from '../../../catalog/retouches';
import {Icon} from '../../../components/Icon';
import {Tile} from '../../../components/Tile';
import {TileBadge} from '../../../components/TileBadge';
import {TileStrip} from '../../../components/TileStrip';
import {useIsShortScreen} from '../../../hooks/useIsShortScreen';
import type {Project} from '../../../project/project';
import {findMatchingResult, getBaseResult} from '../../../project/projectResults';
import {useAppContext} from '../../../providers/AppContextProvider';
import {formatCount} from '../../../text/formatting';
import {queueAiEdit} from '../../../workflows/projects/editProject';
import {TileImage} from '../dock/TileImage';
import {useAestheticTiles} from '../dock/useTiles';
import type {EditSession} from '../useEditSession';
import type {AiEdits} from './useAiEdits';

interface AiPanelProps {
  session: EditSession;
  aiEdits: AiEdits;
}

function getSelectedEditId(project: Project): AiEditId | undefined {
  return (project.queuedEdit ?? getBaseResult(project)?.edit)?.editId;
}

interface AiTileProps extends AiPanelProps, PropsWithChildren {
  editId: AiEditId;
}

function AiTile({editId, session: {project}, aiEdits, children}: AiTileProps): ReactNode {
  const context = useAppContext();
  const {name, cost} = getAiEdit(editId);
  const currentEdits = [project.queuedEdit, getBaseResult(project)?.edit];
  const edit = currentEdits.find(other => other?.editId === editId) ?? createDefaultChoice(editId);
  const hasResult = findMatchingResult(project, edit) !== undefined;
  // An edit with variants is restored from its chip, so its tile only opens the chips.
  const isOwned = hasResult && !edit.variantId;

  return (
    <Tile
      label={name}
      accessibilityLabel={`${name}, ${isOwned ? 'yours' : formatCount(cost, 'credit')}`}
      isSelected={editId === getSelectedEditId(project)}
      onPress={() =>
        hasResult && !isOwned ? queueAiEdit(context, project.id, edit) : aiEdits.chooseEdit(edit)
      }
    >
      {children}
      {isOwned ? (
        <TileBadge label="Yours" icon="checkmark" iconColor="overlaySuccess" />
      ) : (
        <TileBadge label={String(cost)} icon="sparkles" />
      )}
    </Tile>
  );
}

export function AestheticPanel(props: AiPanelProps): ReactNode {
  const tileUris = useAestheticTiles(props.session);
  const selectedId = getSelectedEditId(props.session.project);
  return (
    <TileStrip selectedIndex={AESTHETIC_IDS.findIndex(editId => editId === selectedId)}>
      {AESTHETIC_IDS.map((editId, index) => (
        <AiTile key={editId} editId={editId} {...props}>
          <TileImage uri={tileUris[index]} />
        </AiTile>
      ))}
    </TileStrip>
  );
}

export function RetouchPanel({group, ...props}: AiPanelProps & {group: RetouchGroup}): ReactNode {
  const editIds = RETOUCH_IDS.filter(editId => RETOUCHES[editId].group === group);
  const isShortScreen = useIsShortScreen();
  const selectedId = getSelectedEditId(props.session.project);
  return (
    <TileStrip selectedIndex={editIds.findIndex(editId => editId === selectedId)}>
      {editIds.map(editId => (
        <AiTile key={editId} editId={editId} {...props}>
          <View style={isShortScreen && styles.aboveBadge}>
            <Icon name={RETOUCHES[editId].icon} size={isShortScreen ? 22 : 26} />
          </View>
        </AiTile>
      ))}
    </TileStrip>
  );
}

const styles = StyleSheet.create({
  aboveBadge: {marginBottom: 14},
});
