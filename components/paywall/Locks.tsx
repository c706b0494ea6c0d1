import { FREE_REVIEWS_A_DAY } from '@study/entitlement';
import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { EmptyState } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';

const UnlockButton = () => (
  <Button kind="secondary" label="Unlock Pro" onPress={() => router.navigate('/paywall')} />
);

export const LockedLayer = ({ name }: { name: string }) => (
  <EmptyState
    icon="lock"
    title={`${name} is part of Pro`}
    detail="Read and Understand are always free."
  >
    <UnlockButton />
  </EmptyState>
);

export const FreeCapNote = () => (
  <Card>
    <Row gap={12}>
      <Icon name="lock" />
      <Text variant="small" tone="secondary">
        The free plan revises {FREE_REVIEWS_A_DAY} topics a day. The rest wait for the next days.
      </Text>
    </Row>
    <UnlockButton />
  </Card>
);
