import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import type {AiEditChoice} from '../../../catalog/aiEdits';
import {listVariantIds, VARIANTS} from '../../../catalog/retouchVariants';
import {AppText} from '../../../components/AppText';
import {Chip} from '../../../components/Chip';
import type {Project} from '../../../project/project';
import {findMatchingResult} from '../../../project/projectResults';
import {SPACING} from '../../../theme/layout';
import {MAX_CONTROL_FONT_SCALE} from '../../../theme/typography';

interface VariantChipsProps {
  project: Project;
  queuedEdit: AiEditChoice;
  onChoose: (edit: AiEditChoice) => void;
}

export function VariantChips({project, queuedEdit, onChoose}: VariantChipsProps): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {listVariantIds(queuedEdit.editId).map(variantId => {
        const edit = {...queuedEdit, variantId};
        const {name} = VARIANTS[variantId];
        const isOwned = findMatchingResult(project, edit) !== undefined;
        return (
          <Chip
            key={variantId}
            label={name}
            accessibilityLabel={isOwned ? `${name}, yours` : name}
            isSelected={variantId === queuedEdit.variantId}
            onPress={() => onChoose(edit)}
          >
            {isOwned && (
              <AppText
                variant="footnote"
                color="success"
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              >
                Yours
              </AppText>
            )}
          </Chip>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: {flexGrow: 0, flexShrink: 0},
  content: {gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingBottom: 6},
});
