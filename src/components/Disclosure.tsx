import { useState, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/theme/scale';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface DisclosureProps {
  label: string;
  startsOpen?: boolean;
  /** Holds it open, as while a field inside has an error. */
  mustShow?: boolean;
}

export function Disclosure({ label, startsOpen = false, mustShow, children }: PropsWithChildren<DisclosureProps>) {
  const [isOpen, setIsOpen] = useState(startsOpen);
  if (mustShow && !isOpen) setIsOpen(true);

  return (
    <>
      <Touchable label={label} aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={styles.toggle}>
        <AppText preset="label" color="muted" style={styles.label}>
          {label}
        </AppText>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={12} color="muted" />
      </Touchable>
      {isOpen && children}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACE.xs },
  label: { flex: 1 },
});
