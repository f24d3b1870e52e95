import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips } from '../ui/chips';

const BACKGROUNDS = ['solid', 'transparent'] as const;

interface Props {
  transparent: boolean;
  onChange(transparent: boolean): void;
}

export function BackgroundChoice({ transparent, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Chips
      label={t('background.label')}
      values={BACKGROUNDS}
      chosen={transparent ? 'transparent' : 'solid'}
      nameOf={(background) => t(`background.${background}`)}
      onChoose={(background) => onChange(background === 'transparent')}
    />
  );
}
