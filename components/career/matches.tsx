import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CareerMatch, CareerMatches } from '@/services/contract/career';
import { useAmount } from '../credits/amount';
import { PaidButton, type Paying } from '../paid/paid-button';
import { RefusalNotice } from '../paid/refusal-notice';
import { Button } from '../ui/button';
import { SectionTitle } from '../ui/group';
import type { Loaded } from '../ui/loading';
import { Notice } from '../ui/notice';
import { useSheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { MatchCard } from './match-card';
import { type ResumeChoice, roadmapOffer } from './roadmap-offer';

export interface MatchActions {
  wording: Loaded<unknown>;
  order: Paying;
  resumes: ResumeChoice[];
  onOrder(order: { code: string; resumeId?: string }): void;
  onOpenRoadmap(id: string): void;
}

export function Matches(props: MatchActions & { matches: CareerMatches }): ReactElement {
  const { matches, wording, order, resumes, onOrder, onOpenRoadmap } = props;
  const { t } = useTranslation();
  const [sheet, openSheet] = useSheet();
  const [orderedCode, setOrderedCode] = useState<string>();
  const cost = useAmount()(order.cost);

  function offer({ code, title }: CareerMatch): void {
    const confirm = (resumeId?: string): void => {
      setOrderedCode(code);
      onOrder({ code, resumeId });
    };
    openSheet(roadmapOffer(t, { career: title, cost, resumes, onOrder: confirm }));
  }

  function wayToRoadmap(match: CareerMatch): ReactElement {
    const { code, roadmapId } = match;
    if (roadmapId) return <Button small label={t('roadmap.open')} onPress={() => onOpenRoadmap(roadmapId)} />;
    const isOrdered = code === orderedCode;
    return (
      <>
        {isOrdered && <RefusalNotice action={order} />}
        <PaidButton
          small
          look="tinted"
          action={{ ...order, busy: order.busy && isOrdered }}
          disabled={order.busy && !isOrdered}
          label={t('roadmap.make')}
          onPress={() => offer(match)}
        />
      </>
    );
  }

  return (
    <>
      <SectionTitle title={t('career.matches')} />
      <Text size="footnote" tone="muted" className="pb-3">
        {t(matches.interestsState === 'used' ? 'career.fitWithInterests' : 'career.fitMeaning')}
      </Text>
      <View role="list" className="gap-3">
        {matches.items.map((match) => (
          <MatchCard key={match.code} match={match}>
            {wayToRoadmap(match)}
          </MatchCard>
        ))}
      </View>
      {matches.wordingId === null && wording.state === 'failed' && (
        <View className="pt-3">
          <Notice
            calm
            title={t('career.unworded')}
            action={<Button small label={t('common.retry')} onPress={wording.retry} />}
          />
        </View>
      )}
      {sheet}
    </>
  );
}
