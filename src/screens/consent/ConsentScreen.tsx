import {type StaticScreenProps, useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {ListCard} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {PageHeading} from '../../components/PageHeading';
import {StackPage} from '../../components/StackPage';
import {useProcessorName} from '../../hooks/queries/useProcessorName';
import {useWorkflow} from '../../hooks/useWorkflow';
import type {AiEditSubject} from '../../project/aiInput';
import {describeEditCost} from '../../text/aiJobText';
import {describeConsentSubject} from '../../text/consentText';
import {getErrorMessage} from '../../text/errorMessages';
import {SPACING} from '../../theme/layout';
import {grantAiConsent} from '../../workflows/consent';
import {ConsentArtwork} from './ConsentArtwork';

/** The route has no params when the user switches AI sharing on in Me. */
type ConsentScreenProps = StaticScreenProps<AiEditSubject | undefined>;

export function ConsentScreen({route}: ConsentScreenProps): ReactNode {
  const navigation = useNavigation();
  const processorQuery = useProcessorName();
  const consentMutation = useWorkflow(grantAiConsent);
  const {title, edit, photos} = describeConsentSubject(route.params);

  // Allow is available only once the screen can name the processor.
  const footer = (
    <>
      {processorQuery.isLoadingError ? (
        <Notice
          tone="error"
          title={getErrorMessage(processorQuery.error).title}
          detail="Nothing was sent. Try again in a moment."
        >
          <Button label="Retry" isCompact onPress={processorQuery.refetch} />
        </Notice>
      ) : (
        <>
          {route.params && (
            <AppText variant="bodyStrong" align="center" style={styles.cost}>
              {describeEditCost(route.params.edit, route.params.projectIds.length, 'costs')}
            </AppText>
          )}
          <Button
            label="Allow"
            isBusy={processorQuery.isPending || consentMutation.isPending}
            onPress={() =>
              consentMutation.mutate(undefined, {onSuccess: () => navigation.goBack()})
            }
          />
        </>
      )}
      <Button label="Not now" variant="text" onPress={() => navigation.goBack()} />
    </>
  );
  return (
    <StackPage exitButton="close" footer={footer}>
      <ConsentArtwork subject={route.params} />
      <PageHeading title={title}>
        {edit} is made by an outside AI processor, so we ask first.
      </PageHeading>
      <ListCard>
        <ListRow
          icon="cloud-upload"
          title="What is sent"
          detail={`Only ${photos}, without stickers, and the edit name. No location.`}
        />
        <ListRow
          icon="server"
          title="Where it goes"
          detail={`Through our server to ${processorQuery.data ?? 'the AI processor'}. Our copies are gone within 24 hours.`}
        />
        <ListRow
          icon="phone-portrait"
          title="What stays here"
          detail="Filters, sliders, frames, stickers and crop send nothing."
        />
      </ListCard>
      <AppText variant="caption" color="textSecondary" align="center">
        {'This covers later AI edits too.\nSwitch AI sharing off at any time in Me.'}
      </AppText>
    </StackPage>
  );
}

const styles = StyleSheet.create({
  cost: {marginBottom: SPACING.sm},
});
