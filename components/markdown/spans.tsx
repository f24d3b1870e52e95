import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { linkProps } from '../ui/link';
import { Run } from '../ui/text';
import type { Span } from './blocks';

function ImageLabel({ text, href }: Span): string {
  const { t } = useTranslation();
  return t('chat.imageLink', { label: text || (href ?? '') });
}

const Marked = memo(function Marked(span: Span): ReactElement {
  const { text, bold, italic, struck, code, href, image } = span;
  const marks = [
    bold && 'font-semibold',
    italic && 'italic',
    href ? 'underline' : struck && 'line-through',
    code && 'bg-fill text-detail',
  ];
  return (
    <Run
      tone={href ? 'tint' : undefined}
      mono={code}
      className={marks.filter(Boolean).join(' ')}
      {...(href && linkProps(href))}
    >
      {image ? <ImageLabel {...span} /> : text}
    </Run>
  );
});

export function drawSpan(span: Span, key: number): ReactNode {
  return Object.keys(span).length === 1 ? span.text : <Marked key={key} {...span} />;
}
