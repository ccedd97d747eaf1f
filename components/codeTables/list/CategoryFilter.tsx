import {memo, useEffect, useRef, useState} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {SCREEN_MARGIN} from '../../../assets/theme';
import {CODE_TABLE_CATEGORIES} from '../../../domain/codeTables/types';
import type {CodeTableCategory} from '../../../domain/codeTables/types';
import {Chip} from '../../common/Chip';

interface CategoryFilterProps {
  /** Undefined selects all categories. */
  value: CodeTableCategory | undefined;
  onChange: (category: CodeTableCategory | undefined) => void;
}

type ChipOffsets = Partial<Record<CodeTableCategory, number>>;

/** Leaves part of the preceding chip visible. */
const SELECTED_CHIP_INSET = 80;

/** A row of chips that scrolls the selected one into view. */
export const CategoryFilter = memo(function CategoryChips({
  value,
  onChange,
}: CategoryFilterProps): ReactElement {
  const {t} = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const [chipOffsets, setChipOffsets] = useState<ChipOffsets>({});
  const selectedOffset = (value && chipOffsets[value]) ?? 0;

  useEffect(() => {
    scrollRef.current?.scrollTo({
      x: Math.max(0, selectedOffset - SELECTED_CHIP_INSET),
    });
  }, [selectedOffset]);

  return (
    <View role="radiogroup" aria-label={t('codeTables.list.category')}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}>
        <Chip
          label={t('codeTables.categories.all')}
          isSelected={value === undefined}
          onPress={() => onChange(undefined)}
        />
        {CODE_TABLE_CATEGORIES.map(category => (
          <View
            key={category}
            onLayout={({nativeEvent: {layout}}) =>
              setChipOffsets(offsets => ({...offsets, [category]: layout.x}))
            }>
            <Chip
              label={t(`codeTables.categories.${category}`)}
              isSelected={value === category}
              onPress={() => onChange(category)}
            />
          </View>
        ))}
      </ScrollView>
    </View>
  );
});

const styles = StyleSheet.create({
  chips: {gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingTop: 8},
});
