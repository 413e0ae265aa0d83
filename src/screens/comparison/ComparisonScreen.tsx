import type {StaticScreenProps} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {type ReactNode, type RefObject, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {ErrorState} from '../../components/ErrorState';
import {PageHeading} from '../../components/PageHeading';
import {Pulse} from '../../components/Pulse';
import {StackPage} from '../../components/StackPage';
import {useLayoutSize} from '../../hooks/useLayoutSize';
import {useWorkflow} from '../../hooks/useWorkflow';
import {useAppContext} from '../../providers/AppContextProvider';
import type {Services} from '../../services/Services';
import {SPACING} from '../../theme/layout';
import {renderComparison} from '../../workflows/images/renderPreviews';
import {showToast} from '../../workflows/toasts';
import {ComparisonCard} from './ComparisonCard';

async function runWithCapture(
  {viewCapture, fileStorage}: Services,
  viewRef: RefObject<View | null>,
  task: (uri: string) => Promise<void>,
): Promise<void> {
  const uri = await viewCapture.captureView(viewRef);
  try {
    await task(uri);
  } finally {
    await fileStorage.deleteTemporaryFile(uri);
  }
}

type ComparisonScreenProps = StaticScreenProps<{projectId: string}>;

/** Previews the before-and-after card, and saves or shares it. */
export function ComparisonScreen({route}: ComparisonScreenProps): ReactNode {
  const {projectId} = route.params;
  const context = useAppContext();
  const {services, stores} = context;
  const cardRef = useRef<View>(null);
  const [cardBounds, handleCardAreaLayout] = useLayoutSize();
  const comparisonQuery = useQuery({
    queryKey: ['comparison', projectId],
    queryFn: async () => renderComparison(context, await stores.projects.getProject(projectId)),
    staleTime: 'static',
    gcTime: 0,
  });
  const shareMutation = useWorkflow(() =>
    runWithCapture(services, cardRef, uri => services.shareSheet.shareImages([uri])),
  );
  const saveMutation = useWorkflow(async () => {
    await runWithCapture(services, cardRef, uri => services.gallery.saveImage(uri));
    showToast(context, {tone: 'success', title: 'Saved to your gallery'});
  });

  const isCardVisible = comparisonQuery.isSuccess && cardBounds !== null;
  const footer = (
    <View style={styles.footer}>
      <Button
        label="Share"
        icon="share-outline"
        isDisabled={!isCardVisible}
        isBusy={shareMutation.isPending}
        onPress={shareMutation.mutate}
      />
      <Button
        label="Save to gallery"
        icon="download-outline"
        variant="secondary"
        isDisabled={!isCardVisible}
        isBusy={saveMutation.isPending}
        onPress={saveMutation.mutate}
      />
    </View>
  );
  return (
    <StackPage exitButton="back" footer={footer}>
      <PageHeading title="Before and after" />
      <View testID="card-area" onLayout={handleCardAreaLayout} style={styles.cardArea}>
        {comparisonQuery.isPending && <Pulse style={styles.skeleton} />}
        {comparisonQuery.isError && (
          <ErrorState error={comparisonQuery.error}>
            <Button label="Retry" onPress={comparisonQuery.refetch} />
          </ErrorState>
        )}
        {isCardVisible && (
          <ComparisonCard ref={cardRef} comparison={comparisonQuery.data} bounds={cardBounds} />
        )}
      </View>
    </StackPage>
  );
}

const styles = StyleSheet.create({
  cardArea: {flexGrow: 1, minHeight: 240, justifyContent: 'center', overflow: 'hidden'},
  skeleton: {flex: 1},
  footer: {gap: SPACING.sm},
});
