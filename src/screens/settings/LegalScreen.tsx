import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Menu } from '@/components/Menu';
import { PageScroll } from '@/components/Page';
import type { ScreenProps } from '@/navigation/routes';
import { Screen } from '@/navigation/Screen';
import { SupportRow } from './SupportRow';

export function LegalScreen({ route }: ScreenProps<'Privacy' | 'Terms'>) {
  const { t } = useTranslation();
  const { title, sections } = t(route.name === 'Privacy' ? 'legal.privacy' : 'legal.terms', { returnObjects: true });

  return (
    <Screen title={title}>
      <PageScroll>
        {sections.map(({ heading, body }) => (
          <Card key={heading}>
            <AppText preset="heading" role="heading">
              {heading}
            </AppText>
            <AppText color="muted">{body}</AppText>
          </Card>
        ))}
        <Menu title={t('legal.questions')}>
          <SupportRow />
        </Menu>
      </PageScroll>
    </Screen>
  );
}
