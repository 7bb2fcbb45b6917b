import { AppText } from './AppText';
import { IconDisc } from './IconDisc';
import { Column, Row } from './Stack';

/** An icon beside a title and a sentence about it. */
export function Point({ icon, title, detail }: { icon: string; title: string; detail: string }) {
  return (
    <Row gap="md" accessible>
      <IconDisc icon={icon} />
      <Column fill gap="xs">
        <AppText preset="strong">{title}</AppText>
        <AppText preset="detail" color="muted">
          {detail}
        </AppText>
      </Column>
    </Row>
  );
}
