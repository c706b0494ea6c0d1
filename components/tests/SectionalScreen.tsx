import { EXAMS } from '@study/exams';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { ErrorText, Labelled } from '@/components/ui/Field';
import { Column } from '@/components/ui/Layout';
import { Loaded } from '@/components/ui/Loaded';
import { Option } from '@/components/ui/Option';
import { Body, Footer, Header, Screen, TopBar } from '@/components/ui/Screen';
import { useAccount, useAccountState } from '@/lib/account/use-account';
import { createSectionalTest, overviewQuery } from '@/lib/tests/test-queries';
import { useTask } from '@/lib/use-task';
import { selectExamId } from '@/store/account-state';

export function SectionalScreen() {
  const account = useAccount();
  const examId = useAccountState(selectExamId);
  const overview = useQuery(overviewQuery(account, examId));
  const [count, setCount] = useState(10);
  const [chosen, setChosen] = useState<string>();
  const { run, isBusy, failure } = useTask();
  const section = overview.data?.sections.find(
    ({ name, questionCount }) => name === chosen && questionCount >= count,
  )?.name;

  const start = (name: string) =>
    run(async () => {
      const id = await createSectionalTest(account, examId, name, count);
      router.replace({ pathname: '/paper/[id]', params: { id } });
    });

  return (
    <Screen>
      <TopBar />
      <Body>
        <Header above={EXAMS[examId].name} title="Sectional test" />
        <Chips
          label="Length"
          options={[10, 20]}
          nameOf={(option) => `${option} questions`}
          chosen={count}
          onPress={setCount}
        />
        <Labelled label="Section">
          <Loaded query={overview} shape="rows">
            {({ sections }) => (
              <Column gap={8} role="radiogroup" aria-label="Section">
                {sections.map(({ name, questionCount }) => (
                  <Option
                    key={name}
                    label={name}
                    detail={
                      questionCount >= count
                        ? 'Ready'
                        : `Too few questions so far: ${questionCount} of ${count}`
                    }
                    isChosen={name === section}
                    onPress={questionCount >= count ? () => setChosen(name) : undefined}
                  />
                ))}
              </Column>
            )}
          </Loaded>
        </Labelled>
      </Body>
      <Footer>
        <ErrorText message={failure} />
        <Button
          label="Start test"
          disabled={!section}
          isBusy={isBusy}
          onPress={() => section && start(section)}
        />
      </Footer>
    </Screen>
  );
}
