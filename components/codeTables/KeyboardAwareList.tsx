import type {ReactElement, Ref} from 'react';
import {FlatList} from 'react-native';
import type {FlatListProps, ScrollViewProps} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';

/** In screen heights. Every glyph is a native SVG view, so the default of 21 is too costly. */
const WINDOW_SIZE = 5;

/** A virtualised list whose end can scroll clear of the system keyboard. */
export function KeyboardAwareList<Item>(
  listProps: FlatListProps<Item> & {ref?: Ref<FlatList<Item>>},
): ReactElement {
  return (
    <FlatList
      windowSize={WINDOW_SIZE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      renderScrollComponent={renderScrollComponent}
      {...listProps}
    />
  );
}

function renderScrollComponent(
  scrollProps: ScrollViewProps,
): ReactElement<ScrollViewProps> {
  return <KeyboardAwareScrollView {...scrollProps} />;
}
