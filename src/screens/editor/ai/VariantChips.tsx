import {type ReactNode, useEffect, useRef, useState} from 'react';
import {type LayoutRectangle, ScrollView, StyleSheet} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import type {AiEditChoice} from '../../../catalog/aiEdits';
import {listVariantIds, VARIANTS} from '../../../catalog/retouchVariants';
import {AppText} from '../../../components/AppText';
import {Chip} from '../../../components/Chip';
import {useLayoutSize} from '../../../hooks/useLayoutSize';
import type {Project} from '../../../project/project';
import {findMatchingResult} from '../../../project/projectResults';
import {SPACING} from '../../../theme/layout';
import {MAX_CONTROL_FONT_SCALE} from '../../../theme/typography';

interface VariantChipsProps {
  project: Project;
  queuedEdit: AiEditChoice;
  onChoose: (edit: AiEditChoice) => void;
}

/** Keeps the selected chip near the centre. */
export function VariantChips({project, queuedEdit, onChoose}: VariantChipsProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const [size, handleLayout] = useLayoutSize();
  const [centerByVariantId, setCenterByVariantId] = useState<Record<string, number>>({});
  const isMotionReduced = useReducedMotion();
  const width = size?.width;
  const selectedCenterX = queuedEdit.variantId
    ? centerByVariantId[queuedEdit.variantId]
    : undefined;

  useEffect(() => {
    if (width && selectedCenterX !== undefined) {
      scrollViewRef.current?.scrollTo({
        x: Math.max(selectedCenterX - width / 2, 0),
        animated: !isMotionReduced,
      });
    }
  }, [selectedCenterX, width, isMotionReduced]);

  function storeCenter(variantId: string, layout: LayoutRectangle): void {
    setCenterByVariantId(centers => ({...centers, [variantId]: layout.x + layout.width / 2}));
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      testID="variant-chips"
      horizontal
      onLayout={handleLayout}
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
            onLayout={({nativeEvent}) => storeCenter(variantId, nativeEvent.layout)}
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
