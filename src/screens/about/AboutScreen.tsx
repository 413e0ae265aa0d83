import type {ReactNode} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import logoArtwork from '../../assets/artwork/logo.png';
import {AESTHETICS} from '../../catalog/aesthetics';
import {AESTHETIC_IDS} from '../../catalog/aiEditIds';
import {AppText} from '../../components/AppText';
import {FilmBanner} from '../../components/FilmBanner';
import {ListRow} from '../../components/ListRow';
import {ListSection} from '../../components/ListSection';
import {PageHeading} from '../../components/PageHeading';
import {StackPage} from '../../components/StackPage';
import {useProcessorName} from '../../hooks/queries/useProcessorName';
import {useAppContext} from '../../providers/AppContextProvider';
import {SPACING} from '../../theme/layout';
import {AttributionRow} from './AttributionRow';
import {FONT_ATTRIBUTIONS, PREVIEW_ATTRIBUTIONS} from './attributions';
import {SupportIdRow} from './SupportIdRow';

export function AboutScreen(): ReactNode {
  const {appVersion} = useAppContext().services;
  const {data: processorName} = useProcessorName();
  const processor = processorName ? `our AI processor, ${processorName}` : 'our AI processor';
  return (
    <StackPage exitButton="back">
      <PageHeading title="About and privacy" />
      <FilmBanner style={styles.banner}>
        <Image source={logoArtwork} style={styles.logo} />
        <View>
          <AppText variant="bannerTitle" color="overlayText">
            Safelight
          </AppText>
          <AppText variant="caption" color="overlayTextSecondary">
            Version {appVersion}
          </AppText>
        </View>
      </FilmBanner>
      <ListSection title="Support">
        <SupportIdRow />
      </ListSection>
      <ListSection title="What is sent">
        <ListRow
          icon="sparkles"
          title="AI edits, only if you allow them"
          detail={`The current image and the edit's name go through our server to ${processor}. Location data is never included.`}
        />
        <ListRow
          icon="color-wand"
          title="Free tools send nothing"
          detail="Filters, sliders, frames, stickers and crop run on this phone."
        />
      </ListSection>
      <ListSection title="What is kept">
        <ListRow
          icon="images"
          title="Your prints stay on this phone"
          detail="Our server deletes an upload when its edit ends, and the result once you have it, or after 24 hours."
        />
        <ListRow
          icon="receipt"
          title="Your credit history"
          detail="Purchases, edit names and any reports you send, under a random ID or your account. We never see your card."
        />
        <ListRow
          icon="mail"
          title="Your email, if you sign in"
          detail="It's used only for sign-in codes. Deleting your account removes it and your credit history. Only an anonymous record of each receipt stays, so it can't be used twice."
        />
      </ListSection>
      <ListSection title="Ads">
        <ListRow
          icon="megaphone"
          title="Only in Prints and Me"
          detail="Like any website, the ad provider sees your IP address and may use cookies. It never gets your photos or email."
        />
      </ListSection>
      <ListSection title="Photo credits">
        {AESTHETIC_IDS.map(id => (
          <AttributionRow
            key={id}
            title={AESTHETICS[id].name}
            imageAsset={AESTHETICS[id].previewAsset}
            {...PREVIEW_ATTRIBUTIONS[id]}
          />
        ))}
      </ListSection>
      <AppText variant="caption" color="textSecondary" style={styles.note}>
        The look previews are stock photos, cropped and colour-graded, not AI results. Yours depend
        on the photo, the light and the look.
      </AppText>
      <ListSection title="Fonts and icons">
        {Object.entries(FONT_ATTRIBUTIONS).map(([name, attribution]) => (
          <AttributionRow key={name} title={name} {...attribution} />
        ))}
      </ListSection>
    </StackPage>
  );
}

const styles = StyleSheet.create({
  banner: {minHeight: 104, gap: SPACING.md},
  logo: {width: 44, height: 44},
  note: {marginHorizontal: SPACING.xs},
});
