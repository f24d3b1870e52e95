import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ResultView } from '@/components/personality/result-view';
import { go } from '@/contexts/navigation';
import { useDescription, useResult, useResults } from '@/contexts/personality/results';
import { useReport } from '@/contexts/report';

export default function PersonalityResult(): ReactElement {
  const result = useResult(useLocalSearchParams<{ id: string }>().id);
  return (
    <ResultView
      result={result}
      description={useDescription(result.value)}
      results={useResults()}
      onOpen={go.toSibling}
      onCareer={() => go.backTo('/career')}
      onRetake={() => go.replace('/personality')}
      onReport={useReport()}
      onBack={go.back}
    />
  );
}
