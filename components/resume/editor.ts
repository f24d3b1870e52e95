import type { Failure } from '@/services/contract/errors';
import type { Resume } from '@/services/contract/resume';
import type { Contact, Job, ResumeContent, Study } from '@/services/contract/resume-content';
import type { EntrySection, ListSection, RewritableSection } from '@/services/contract/resume.values';
import type { Loaded } from '../ui/loading';

/** What views know of the resume that is being edited. */
export interface Editor {
  content: ResumeContent;
  stored: Resume | undefined;
  saveState: 'new' | 'saved' | 'saving' | 'unsaved';
  failure: Failure | undefined;
  conflict: 'changed' | 'deleted' | undefined;
  resolve(resolution: 'mine' | 'theirs' | 'both'): void;
  set(changes: Partial<ResumeContent>): void;
  setContact(changes: Partial<Contact>): void;
  setEntry(section: EntrySection, entryId: string, changes: Partial<Job & Study>): void;
  addSkills(typed: string): void;
  move(section: ListSection, from: number, to: number): void;
  remove(section: ListSection, position: number): void;
  canUndo: boolean;
  undo(): void;
}

export interface Places {
  back(): void;
  editor(): void;
  preview(): void;
  language(): void;
  rewrites(): void;
  rewrite(rewriteId: string): void;
  part(part: 'contact' | 'summary' | 'skills'): void;
  entry(section: EntrySection, entryId?: string): void;
  improve(section: RewritableSection, entryId?: string): void;
}

export interface ResumeProps {
  resume: Loaded<Editor>;
  places: Places;
}
