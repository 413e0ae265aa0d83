import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {countGraphemes} from 'unicode-segmenter/grapheme';
import {IconButton} from '../../../components/IconButton';
import {TextField} from '../../../components/TextField';
import {limitCaption, MAX_CAPTION_LENGTH, normalizeCaption} from '../../../project/frameParams';
import {RADIUS, SIZE, SPACING} from '../../../theme/layout';
import type {EditSession} from '../useEditSession';
import {ToolSheet} from './ToolSheet';

interface CaptionFieldProps {
  initialText: string;
  onChange: (text: string) => void;
  onSubmit: () => void;
}

/** It has no `maxLength`, which counts UTF-16 code units and can split an emoji. */
function CaptionField({initialText, onChange, onSubmit}: CaptionFieldProps): ReactNode {
  const [text, setText] = useState(initialText);

  function changeText(nextText: string): void {
    const limitedText = limitCaption(text, nextText);
    setText(limitedText);
    onChange(limitedText);
  }

  return (
    <TextField
      label="Caption"
      hint={`${countGraphemes(text)} / ${MAX_CAPTION_LENGTH}`}
      placeholder="last day in Lisbon"
      value={text}
      autoFocus
      enterKeyHint="done"
      onChangeText={changeText}
      onSubmitEditing={onSubmit}
    />
  );
}

interface CaptionSheetProps {
  session: EditSession;
}

/** However the sheet closes, it commits the typed text as one op. */
export function CaptionSheet({session}: CaptionSheetProps): ReactNode {
  const {edits, typedCaption, setTypedCaption, commitEdit} = session;
  const {caption} = edits.frame;

  function commitCaption(text: string): void {
    commitEdit({kind: 'frame', params: {caption: normalizeCaption(text)}});
    setTypedCaption(null);
  }
  const commitTypedCaption = (): void => commitCaption(typedCaption ?? caption);

  return (
    <ToolSheet
      session={session}
      title="Write on the border"
      isVisible={typedCaption !== null}
      onClose={commitTypedCaption}
    >
      <View style={styles.row}>
        <View style={styles.field}>
          <CaptionField
            initialText={caption}
            onChange={setTypedCaption}
            onSubmit={commitTypedCaption}
          />
        </View>
        {caption !== '' && (
          <IconButton
            icon="trash-outline"
            label="Remove"
            fill="tileSurface"
            onPress={() => commitCaption('')}
            style={styles.removeButton}
          />
        )}
      </View>
    </ToolSheet>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm},
  field: {flex: 1},
  removeButton: {width: SIZE.button, height: SIZE.button, borderRadius: RADIUS.button},
});
