import {useMutation} from '@tanstack/react-query';
import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {countGraphemes} from 'unicode-segmenter/grapheme';
import {Button} from '../../components/Button';
import {TextField} from '../../components/TextField';
import {
  MAX_PRESET_NAME_LENGTH,
  normalizePresetName,
  type PresetProblem,
} from '../../project/presetName';
import {getErrorMessage} from '../../text/errorMessages';
import {PRESET_PROBLEM_MESSAGES} from '../../text/presetText';

interface PresetNameFormProps {
  initialName?: string;
  submitLabel: string;
  /** Resolves with the reason why the name was not stored, or null. */
  storeName: (name: string) => Promise<PresetProblem | null>;
  onClose: () => void;
}

/** The field and the buttons of a sheet that names a preset. A refused name stays in the field. */
export function PresetNameForm({
  initialName = '',
  submitLabel,
  storeName,
  onClose,
}: PresetNameFormProps): ReactNode {
  const [name, setName] = useState(initialName);
  const storeMutation = useMutation({
    mutationFn: () => storeName(name),
    onSuccess: problem => problem === null && onClose(),
  });
  const {data: problem, error, isPending} = storeMutation;
  const message = problem ? PRESET_PROBLEM_MESSAGES[problem] : error && getErrorMessage(error);

  function submitName(): void {
    if (!isPending) {
      storeMutation.mutate();
    }
  }

  return (
    <>
      <TextField
        label="Name"
        hint={`${countGraphemes(normalizePresetName(name))} / ${MAX_PRESET_NAME_LENGTH}`}
        errorText={message ? `${message.title}. ${message.detail}` : undefined}
        placeholder="Lisbon, Sunday film, Night out"
        value={name}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={text => {
          setName(text);
          storeMutation.reset();
        }}
        onSubmitEditing={submitName}
      />
      <View style={styles.row}>
        <Button label="Cancel" variant="secondary" onPress={onClose} style={styles.fill} />
        <Button label={submitLabel} isBusy={isPending} onPress={submitName} style={styles.fill} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 10},
  fill: {flex: 1},
});
