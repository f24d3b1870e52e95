import { titleOf } from '@/services/contract/resume.values';
import { useStoredResumes } from './resumes';

/** The resumes that the server can draw on for another tool. A title is empty for one with no name yet. */
export function useResumeChoices(): { id: string; title: string }[] {
  return useStoredResumes().items.map((resume) => ({ id: resume.id, title: titleOf(resume) }));
}
