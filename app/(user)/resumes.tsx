import type { ReactElement } from 'react';
import { ResumeListView } from '@/components/resume/list-view';
import { go } from '@/contexts/navigation';
import { useStartedImport } from '@/contexts/resume/import';
import { openResume } from '@/contexts/resume/places';
import { useNewResume, useResumes } from '@/contexts/resume/resumes';

export default function Resumes(): ReactElement {
  const newResume = useNewResume();
  return (
    <ResumeListView
      resumes={useResumes()}
      isImporting={useStartedImport()?.action?.state === 'pending'}
      onOpen={openResume}
      onNew={() => openResume(newResume())}
      onImport={() => go.to('/resumes/import')}
      onBack={go.back}
    />
  );
}
