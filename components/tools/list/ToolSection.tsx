import {useState} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {LayoutChangeEvent} from 'react-native';
import {SectionTitle} from '../../common/SectionTitle';
import type {ToolMetadata} from '../catalog/ToolMetadata';
import {ToolTile} from './ToolTile';

interface ToolSectionProps {
  title: string;
  tools: readonly ToolMetadata[];
  onSelect: (tool: ToolMetadata) => void;
}

/** Measured in line heights of the title, so that large text also gets a single column. */
const MIN_TWO_COLUMN_WIDTH = 17.5;
const TILE_GAP = 10;

export function ToolSection({
  title,
  tools,
  onSelect,
}: ToolSectionProps): ReactElement {
  const [hasTwoColumns, setHasTwoColumns] = useState(true);

  function handleTitleLayout(event: LayoutChangeEvent): void {
    const {width, height} = event.nativeEvent.layout;
    setHasTwoColumns(width >= height * MIN_TWO_COLUMN_WIDTH);
  }

  return (
    <>
      <View onLayout={handleTitleLayout}>
        <SectionTitle>{title}</SectionTitle>
      </View>
      <View style={styles.grid}>
        {tools.map(tool => (
          <View
            key={tool.id}
            style={[styles.cell, hasTwoColumns && styles.halfCell]}>
            <ToolTile tool={tool} onPress={() => onSelect(tool)} />
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -TILE_GAP / 2},
  cell: {width: '100%', padding: TILE_GAP / 2},
  halfCell: {width: '50%'},
});
