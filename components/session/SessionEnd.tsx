import type { SessionCard } from '@study/session';
import { Button } from '@/components/ui/Button';
import { Card, Section } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { EmptyState } from '@/components/ui/Notice';
import { Body, Footer, Header } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAccountState } from '@/lib/account/use-account';
import { goBack } from '@/lib/navigation';
import { selectOpeningLine } from '@/store/account-state';

export function SessionEnd({ done }: { done: SessionCard[] }) {
  const headings = useAccountState((state) => state.headings);
  const nextWindow = useAccountState((state) => selectOpeningLine(state, { skipsOpen: true }));
  const covered = [...new Set(done.map(({ topicId }) => topicId))];
  return (
    <>
      <Body tabIndex={0}>
        <Header
          title={covered.length > 0 ? 'That’s all for this session' : 'Nothing is waiting just now'}
        />
        <EmptyState icon="clock-o" title={nextWindow ?? 'Come back whenever it suits you'} />
        {covered.length > 0 && (
          <Section label="What you covered">
            <Card role="list" style={{ gap: 12 }}>
              {covered.map((topicId) => (
                <Row key={topicId} gap={12} role="listitem">
                  <Icon name="check" tone="done" size={14} />
                  <Text>{headings.get(topicId)?.title}</Text>
                </Row>
              ))}
            </Card>
          </Section>
        )}
      </Body>
      <Footer>
        <Button label="Done" onPress={goBack} />
      </Footer>
    </>
  );
}
