import { IconDisc } from './IconDisc';
import { Row } from './Stack';
import { TitleAndDetail } from './TitleAndDetail';

/** An icon beside a title and a sentence about it. */
export function Point({ icon, title, detail }: { icon: string; title: string; detail: string }) {
  return (
    <Row gap="md" accessible>
      <IconDisc icon={icon} />
      <TitleAndDetail title={title} detail={detail} />
    </Row>
  );
}
