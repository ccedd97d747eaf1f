import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import {useState} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/common/Button';
import {ButtonRow} from '../../components/common/ButtonRow';
import {Card} from '../../components/common/Card';
import {TextField} from '../../components/common/TextField';
import {ListingExamplesCard} from '../../components/listing/ListingExamplesCard';
import {ToolScreen} from '../../components/tools/ToolScreen';
import {
  MAX_LISTING_LENGTH,
  parseListing,
} from '../../domain/multiCache/listing/parseListing';
import {MAX_DRAFT_WAYPOINT_COUNT} from '../../domain/multiCache/listing/projectDraft';
import {useListingText} from '../../hooks/exchange/useListingText';
import {useServices} from '../../hooks/useServices';
import type {ToolsScreenProps} from '../../navigation/routes';

export function PasteListingScreen({
  navigation,
}: ToolsScreenProps<'PasteListing'>): ReactElement {
  const {t} = useTranslation();
  const {clipboard} = useServices();
  const [text, setText] = useListingText();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const hasText = text.trim() !== '';

  function handleChangeText(nextText: string): void {
    setErrorMessage(null);
    setText(nextText);
  }

  async function handlePaste(): Promise<void> {
    const clipboardText = await clipboard.readText();
    if (clipboardText.trim() === '') {
      setErrorMessage(t('listing.paste.errors.empty-clipboard'));
    } else if (clipboardText.length > MAX_LISTING_LENGTH) {
      setErrorMessage(
        t('listing.paste.errors.too-long', {
          amount: clipboardText.length,
          limit: MAX_LISTING_LENGTH,
        }),
      );
    } else {
      handleChangeText(clipboardText);
    }
  }

  function handleContinue(): void {
    const listing = parseListing(text);
    const waypointCount = listing.waypoints.length;
    if (waypointCount === 0 && Object.keys(listing.questions).length === 0) {
      setErrorMessage(t('listing.paste.errors.nothing-found'));
    } else if (waypointCount > MAX_DRAFT_WAYPOINT_COUNT) {
      setErrorMessage(
        t('listing.paste.errors.too-many-waypoints', {
          amount: waypointCount,
          limit: MAX_DRAFT_WAYPOINT_COUNT,
        }),
      );
    } else {
      navigation.navigate('ReviewListing', {listing});
    }
  }

  return (
    <ToolScreen
      title={t('listing.paste.title')}
      subtitle={t('listing.paste.subtitle')}
      resultText={null}
      onClear={() => handleChangeText('')}>
      <Card>
        <TextField
          multiline
          kind="prose"
          autoCorrect={false}
          spellCheck={false}
          label={t('listing.paste.label')}
          placeholder={t('listing.paste.placeholder')}
          value={text}
          maxLength={MAX_LISTING_LENGTH}
          error={errorMessage}
          onChangeText={handleChangeText}
          style={styles.input}
        />
        <ButtonRow>
          <Button
            variant={hasText ? 'tonal' : 'primary'}
            icon={ClipboardPaste}
            label={t('common.paste')}
            onPress={handlePaste}
          />
          <Button
            variant={hasText ? 'primary' : 'tonal'}
            icon={ArrowRight}
            label={t('listing.paste.continue')}
            isDisabled={!hasText}
            onPress={handleContinue}
          />
        </ButtonRow>
      </Card>
      <ListingExamplesCard />
    </ToolScreen>
  );
}

const styles = StyleSheet.create({
  // Unlike padding, a margin keeps scrolled text clear of the floating label.
  input: {
    minHeight: 176,
    maxHeight: 176,
    marginVertical: 14,
    paddingVertical: 0,
    verticalAlign: 'top',
  },
});
