import { useNavigation } from '@react-navigation/native';
import { FlatList, StyleSheet } from 'react-native';
import { Icon } from '@/components/Icon';
import { Sheet } from '@/components/Sheet';
import { Row } from '@/components/Stack';
import { TitleAndDetail } from '@/components/TitleAndDetail';
import { Touchable } from '@/components/Touchable';
import type { FillUp } from '@/domain/log/entities';
import { SPACE } from '@/theme/scale';

export interface FillUpLink {
  fillUp: FillUp;
  title: string;
  detail: string;
}

export function LinkRow({ title, detail, onPress }: { title: string; detail: string; onPress: () => void }) {
  return (
    <Touchable label={`${title}. ${detail}`} onPress={onPress}>
      <Row>
        <TitleAndDetail title={title} detail={detail} />
        <Icon name="chevron-right" size={12} color="muted" />
      </Row>
    </Touchable>
  );
}

export function FillUpLinkRow({ fillUp, onLeave, ...words }: FillUpLink & { onLeave?: () => void }) {
  const navigation = useNavigation();

  function open() {
    onLeave?.();
    navigation.navigate('FillUpEditor', { vehicleId: fillUp.vehicleId, fillUpId: fillUp.id });
  }

  return <LinkRow {...words} onPress={open} />;
}

interface FillUpSheetProps<Item> {
  title: string;
  items: Item[];
  linkOf: (item: Item) => FillUpLink;
  onClose: () => void;
}

export function FillUpSheet<Item>({ title, items, linkOf, onClose }: FillUpSheetProps<Item>) {
  return (
    <Sheet title={title} onClose={onClose}>
      <FlatList
        data={items}
        renderItem={({ item }) => <FillUpLinkRow {...linkOf(item)} onLeave={onClose} />}
        contentContainerStyle={styles.list}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACE.md } });
