import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';

interface LegalSectionProps {
  section:
    'privacy' | 'tiles' | 'safety' | 'maps' | 'data' | 'scripts' | 'fonts';
  credits?: {name: string; credit: string}[];
}

export function LegalSection({
  section,
  credits = [],
}: LegalSectionProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Card>
      <AppText variant="bodyStrong" role="heading">
        {t(`info.legal.${section}.title`)}
      </AppText>
      <AppText color="secondaryText">{t(`info.legal.${section}.text`)}</AppText>
      {credits.map(({name, credit}) => (
        <View key={name}>
          <AppText variant="secondaryStrong">{name}</AppText>
          <AppText variant="secondary" color="secondaryText">
            {credit}
          </AppText>
        </View>
      ))}
    </Card>
  );
}
