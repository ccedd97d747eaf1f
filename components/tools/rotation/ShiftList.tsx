import {memo} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {RADII} from '../../../assets/theme';
import type {Direction} from '../../../domain/ciphers/direction';
import {listCaesarShifts} from '../../../domain/ciphers/rotation';
import {useTheme} from '../../../hooks/useTheme';
import {AppText} from '../../common/AppText';
import {Card} from '../../common/Card';
import {SectionTitle} from '../../common/SectionTitle';
import {Touchable} from '../../common/Touchable';

interface ShiftListProps {
  text: string;
  direction: Direction;
  selectedShift: number | null;
  onSelect: (shift: number) => void;
}

/** Shows `text` in all 25 shifts, one line each. */
export const ShiftList = memo(function MemoizedShiftList({
  text,
  direction,
  selectedShift,
  onSelect,
}: ShiftListProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const title = t('tools.rotation.allShifts');
  const rows = listCaesarShifts(text.replace(/\s+/g, ' '), direction);
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <Card role="radiogroup" aria-label={title} style={styles.card}>
        {rows.map(row => (
          <Touchable
            key={row.shift}
            role="radio"
            aria-checked={row.shift === selectedShift}
            onPress={() => onSelect(row.shift)}
            style={[
              styles.row,
              row.shift === selectedShift && {
                backgroundColor: colors.accentBackground,
              },
            ]}>
            <AppText variant="mono" numberOfLines={1}>
              <AppText variant="mono" color="accent">
                {String(row.shift).padStart(2, '\u00a0')}
              </AppText>
              {`\u00a0 ${row.text}`}
            </AppText>
          </Touchable>
        ))}
      </Card>
    </>
  );
});

const styles = StyleSheet.create({
  card: {gap: 0, padding: 4},
  row: {
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: RADII.field,
  },
});
