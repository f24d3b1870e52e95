import { measureText } from '../../../../contract/limits';
import type { Mark, Passage, RewriteRequest } from '../../../../contract/resume';
import type { ResumeContent } from '../../../../contract/resume-content';
import {
  entryKey,
  pointsOf,
  RESUME_LINE_MAX,
  REWRITE_TEXT,
  type RewritableSection,
} from '../../../../contract/resume.values';
import { notFound, Refusal } from '../../../core/http/errors';
import { cutWhole } from '../../../core/text/cutting';
import { newFigures } from './new-figures';

type Original = Pick<Passage, 'entry' | 'title' | 'before'>;

function originalsOf(resume: ResumeContent, section: RewritableSection): Original[] {
  if (section === 'summary') return [{ entry: null, title: '', before: resume.summary }];
  if (section === 'skills') return [{ entry: null, title: '', before: resume.skills.join('\n') }];
  return resume[section].map((entry, position) => ({
    entry: entryKey(entry, position),
    title: ('title' in entry ? [entry.title, entry.employer] : [entry.degree, entry.school]).filter(Boolean).join(', '),
    before: entry.details ?? '',
  }));
}

/** Only these texts can come back changed, so a rewrite cannot touch an employer or a date, nor lose an entry. */
export function passagesOf(resume: ResumeContent, { section, entry }: RewriteRequest): Passage[] {
  const chosen = originalsOf(resume, section).filter((original) => entry === undefined || original.entry === entry);
  if (entry !== undefined && chosen.length === 0) throw notFound('entry');
  const written = chosen.filter(({ before }) => pointsOf(before).length > 0);
  const { fit, length } = measureText(written.map(({ before }) => before).join(''), REWRITE_TEXT);
  if (fit === 'short') throw new Refusal('bad_input', 'This section has no text to improve yet.');
  if (fit === 'long') {
    throw new Refusal('too_large', `A rewrite takes at most ${REWRITE_TEXT.max} characters, and this has ${length}.`);
  }
  return written.map((original) => ({ ...original, after: '', added: [] }));
}

function newSkills(before: string, after: string): Mark[] {
  const folded = (skill: string): string => skill.normalize('NFKC').toLowerCase();
  const known = new Set(pointsOf(before).map(folded));
  return [...after.matchAll(/.+/g)]
    .filter(([skill]) => !known.has(folded(skill)))
    .map((skill) => ({ start: skill.index, end: skill.index + skill[0].length }));
}

export function rewritten(passage: Passage, section: RewritableSection, lines: string[]): Passage {
  const points = lines.flatMap(pointsOf);
  if (section !== 'skills') {
    const after = points.join('\n');
    return { ...passage, after, added: newFigures(passage.before, after) };
  }
  const after = [...new Set(points.map((skill) => cutWhole(skill, RESUME_LINE_MAX)))].join('\n');
  return { ...passage, after, added: newSkills(passage.before, after) };
}
