import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {countGraphemes} from 'unicode-segmenter/grapheme';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {IconChip} from '../../../components/Chip';
import {Sheet} from '../../../components/Sheet';
import {TextField} from '../../../components/TextField';
import {limitCaption, MAX_CAPTION_LENGTH, normalizeCaption} from '../../../project/frameParams';
import {SPACING} from '../../../theme/layout';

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

interface CaptionButtonProps {
  caption: string;
  onChange: (caption: string) => void;
}

/** Opens the caption's sheet. However the sheet closes, the typed text is kept. */
export function CaptionButton({caption, onChange}: CaptionButtonProps): ReactNode {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [text, setText] = useState(caption);

  function openSheet(): void {
    setText(caption);
    setIsSheetVisible(true);
  }

  function closeSheet(finalText: string): void {
    setIsSheetVisible(false);
    onChange(normalizeCaption(finalText));
  }

  return (
    <>
      <IconChip icon="text" label="Caption" onPress={openSheet} />
      <Sheet label="Caption" isVisible={isSheetVisible} onClose={() => closeSheet(text)}>
        <AppText variant="heading" role="heading">
          Write on the border
        </AppText>
        <CaptionField initialText={caption} onChange={setText} onSubmit={() => closeSheet(text)} />
        <View style={styles.buttons}>
          {caption !== '' && (
            <Button
              label="Remove"
              variant="secondary"
              onPress={() => closeSheet('')}
              style={styles.button}
            />
          )}
          <Button label="Done" onPress={() => closeSheet(text)} style={styles.button} />
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', gap: SPACING.md},
  button: {flex: 1},
});
