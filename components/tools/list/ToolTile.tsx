import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../common/AppText';
import {Card} from '../../common/Card';
import {IconTile} from '../../common/IconTile';
import type {ToolMetadata} from '../catalog/ToolMetadata';

interface ToolTileProps {
  tool: ToolMetadata;
  onPress: () => void;
}

export function ToolTile({tool, onPress}: ToolTileProps): ReactElement {
  const {t} = useTranslation();
  const title = t(tool.titleKey);
  return (
    <Card aria-label={title} onPress={onPress} style={styles.tile}>
      <View style={styles.header}>
        <IconTile icon={tool.icon} size={36} />
        <AppText variant="bodyStrong" style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText variant="monoSmall" color="secondaryText">
        {tool.example}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {flexGrow: 1, justifyContent: 'space-between', gap: 8, padding: 12},
  header: {flexDirection: 'row', alignItems: 'center', gap: 8},
  title: {marginRight: -6, fontSize: 15, lineHeight: 18},
});
