import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {ListRow} from './ListRow';
import {Sheet} from './Sheet';

export interface MenuItem {
  icon: LucideIcon;
  title: string;
  description?: string;
  isDestructive?: boolean;
  onPress: () => void;
}

interface MenuSheetProps {
  title: string;
  items: readonly MenuItem[];
  /** Also called before an item's `onPress`. */
  onClose: () => void;
}

export function MenuSheet({
  title,
  items,
  onClose,
}: MenuSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {items.map(item => (
          <ListRow
            key={item.title}
            {...item}
            trailingIcon={null}
            onPress={() => {
              onClose();
              item.onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
