import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SCREEN_MARGIN} from '../../assets/theme';
import {useTheme} from '../../hooks/useTheme';
import {Button} from '../common/Button';
import {ErrorText} from '../common/ErrorText';

interface ReviewFooterProps {
  errorMessage: string | null;
  onCreate: () => void;
}

export function ReviewFooter({
  errorMessage,
  onCreate,
}: ReviewFooterProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <View
      style={[
        styles.footer,
        {backgroundColor: colors.card, borderTopColor: colors.border},
      ]}>
      {errorMessage ? <ErrorText message={errorMessage} /> : null}
      <Button
        variant="primary"
        icon={Check}
        label={t('listing.review.create')}
        onPress={onCreate}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 10,
    borderTopWidth: 1,
  },
});
