import type { ReactElement } from 'react';
import { TestView } from '@/components/personality/test-view';
import { go } from '@/contexts/navigation';
import { useTestTaking } from '@/contexts/personality/test-taking';

export default function PersonalityTest(): ReactElement {
  return <TestView test={useTestTaking((id) => go.replace(`/personality/${id}`))} onBack={go.back} />;
}
