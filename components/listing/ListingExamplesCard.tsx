import type {LucideIcon} from 'lucide-react-native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Variable from 'lucide-react-native/icons/variable';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {CardHeader} from '../common/CardHeader';
import {IconTile} from '../common/IconTile';

interface ExampleRowProps {
  icon: LucideIcon;
  title: string;
  example: string;
}

const FORMULA_EXAMPLE = 'N 47° 22.A(B+1)5\nE 008° 32.(A×2)BC';

/** Shows what the import recognises. */
export function ListingExamplesCard(): ReactElement {
  const {t} = useTranslation();
  return (
    <Card>
      <CardHeader label={t('listing.examples.title')} />
      <ExampleRow
        icon={MapPin}
        title={t('listing.examples.formulas')}
        example={FORMULA_EXAMPLE}
      />
      <ExampleRow
        icon={Variable}
        title={t('listing.examples.questions')}
        example={t('listing.examples.questionExample')}
      />
      <AppText variant="secondary" color="secondaryText">
        {t('listing.examples.languages')}
      </AppText>
    </Card>
  );
}

function ExampleRow({icon, title, example}: ExampleRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <IconTile icon={icon} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="monoSmall" color="secondaryText">
          {example}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-start', gap: 12},
  texts: {flex: 1, gap: 2},
});
