import type { ChatMode } from '../../../contract/choices';
import { replyLanguageName } from '../../core/reply-language';
import type { PromptMessage } from '../../providers/openai-messages';

const BASE = [
  'You are a helpful assistant in a phone app. Answer clearly and briefly, in Markdown.',
  'Write mathematics as LaTeX, between \\( and \\) in a line, or between \\[ and \\] on lines of its own. Write prices as plain text.',
];

const MODES: Record<ChatMode, string> = {
  essay: 'Write a well-organised essay on what the last message asks for.',
  email: 'Draft an email, with a subject line, from the last message.',
  homework: 'Help with the homework in the last message: explain each step, then give the answer.',
  code: 'Answer the last message with working code in fenced blocks that name their language, then explain it briefly.',
  translate:
    'Translate the text in the last message into the language that it names. If it names none, use the reply ' +
    'language, or English; if the text is already in that language, ask which one is wanted.',
  summarize: 'Summarize the text or topic in the last message in a few short points.',
};

const AFTER_A_CUT =
  'Your last reply was cut off by a length limit. If the last message asks you to continue, go on from where that ' +
  'reply stops, in its language, with no introduction and without repeating it. Open a cut code block or table again.';

interface Request {
  question: PromptMessage;
  mode: ChatMode | null;
  replyLanguage: string;
  history: PromptMessage[];
  lastReplyWasCut: boolean;
}

export function promptFor({ question, mode, replyLanguage, history, lastReplyWasCut }: Request): PromptMessage[] {
  const language = replyLanguageName(replyLanguage) ?? 'the language of the last message';
  const rules = [...BASE, `Reply in ${language}, unless the user explicitly asks for another language.`];
  if (mode) rules.push(MODES[mode]);
  if (lastReplyWasCut) rules.push(AFTER_A_CUT);
  return [{ role: 'system', content: rules.join('\n') }, ...history, question];
}
