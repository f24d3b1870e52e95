import type { ChatMode } from '../../../contract/choices';
import { REPLY_LANGUAGES } from '../../../contract/languages';
import type { PromptMessage } from '../../providers/openai-messages';

const BASE = [
  'You are a helpful assistant in a phone app. Answer clearly and briefly, in Markdown.',
  'Write mathematics as plain Unicode, such as x² + √2 ≤ π, and never as LaTeX.',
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

interface Request {
  text: string;
  mode: ChatMode | null;
  replyLanguage: string;
  /** Newest first. */
  history: PromptMessage[];
  historyCharacters: number;
}

function languageRule(code: string): string {
  const language = REPLY_LANGUAGES.find((candidate) => candidate.code === code)?.english;
  return `Reply in ${language ?? 'the language of the last message'}, unless the user explicitly asks for another language.`;
}

function windowOf(history: PromptMessage[], characters: number): PromptMessage[] {
  let room = characters;
  const fitting = history.filter(({ content }) => (room -= content.length) >= 0).reverse();
  const window: PromptMessage[] = [];
  // The chat templates of many local models refuse anything but strict turns that open with the user.
  for (const [index, message] of fitting.entries()) {
    const next = fitting[index + 1];
    if (message.role === 'user' && next?.role === 'assistant') window.push(message, next);
  }
  return window;
}

export function promptFor({ text, mode, replyLanguage, history, historyCharacters }: Request): PromptMessage[] {
  const rules = [...BASE, languageRule(replyLanguage), ...(mode ? [MODES[mode]] : [])];
  return [
    { role: 'system', content: rules.join('\n') },
    ...windowOf(history, historyCharacters),
    { role: 'user', content: text },
  ];
}
