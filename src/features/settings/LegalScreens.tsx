import { useT } from '@/shared/lib/i18n/useT';
import { Card } from '@/shared/ui/components/Card';
import { Text } from '@/shared/ui/components/Text';
import { Screen } from '@/shared/ui/layout/Screen';
import { Scroll } from '@/shared/ui/layout/Scroll';

function LegalScreen({ page }: { page: 'terms' | 'privacy' }) {
  const t = useT();
  return (
    <Screen modal title={t(`legal.${page}.title`)} parent="/settings">
      <Scroll>
        {t(`legal.${page}.sections`, { returnObjects: true }).map(({ heading, body }) => (
          <Card key={heading} title={heading}>
            <Text>{body}</Text>
          </Card>
        ))}
      </Scroll>
    </Screen>
  );
}

export const TermsScreen = () => <LegalScreen page="terms" />;
export const PrivacyScreen = () => <LegalScreen page="privacy" />;
