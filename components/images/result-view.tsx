import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, useWindowDimensions, View } from 'react-native';
import { dimensionsOf } from '@/services/contract/choices';
import type { GeneratedImage } from '@/services/contract/images';
import type { ReportRequest } from '@/services/contract/reports';
import { OutcomePlaceholder } from '../paid/outcome';
import { PaidButton, type Paying } from '../paid/paid-button';
import { RefusalNotice } from '../paid/refusal-notice';
import { reportSheet } from '../paid/report-sheet';
import { Button, IconButton } from '../ui/button';
import type { Loaded } from '../ui/loading';
import { Notice } from '../ui/notice';
import { NotLoaded, Placeholder } from '../ui/placeholder';
import { Screen, Scrolling } from '../ui/screen';
import { useSheet } from '../ui/sheet';
import { Text } from '../ui/text';

const SHARE_OF_WINDOW = 0.54;
/** How many characters of an unsent prompt are quoted before it is replaced. */
const QUOTED = 140;

interface Props {
  image: Loaded<GeneratedImage>;
  /** The image is pending, and the server cannot be reached. */
  unreachable: boolean;
  file: Loaded<{ uri: string }>;
  /** Shown until the whole file is here, and offline. */
  thumbnailUri: string | undefined;
  generation: Paying;
  onRegenerate(image: GeneratedImage): void;
  onExport(how: 'save' | 'share'): void;
  /** What Edit prompt would replace. */
  unsentPrompt: string | undefined;
  onEdit(image: GeneratedImage): void;
  onDelete(): void;
  onReport(report: ReportRequest): void;
  onBack(): void;
}

type ImageProps = Omit<Props, 'image'> & { image: GeneratedImage };

function Canvas({ image, unreachable, file, thumbnailUri }: ImageProps): ReactElement {
  const { prompt, size, state } = image;
  const { t } = useTranslation();
  const { width, height } = dimensionsOf(size);
  const tallest = SHARE_OF_WINDOW * useWindowDimensions().height;
  const uri = file.value?.uri ?? thumbnailUri;
  if (uri) {
    return (
      <View
        className="w-full self-center overflow-hidden rounded-group bg-fill"
        style={{ aspectRatio: width / height, maxWidth: (tallest * width) / height }}
      >
        <Image accessible alt={prompt} aria-label={prompt} source={{ uri }} resizeMode="contain" className="flex-1" />
      </View>
    );
  }
  return (
    <View aria-live="polite" className="min-h-80 rounded-group bg-surface">
      {state === 'done' && file.state === 'missing' ? (
        <Placeholder icon="alert" title={t('image.fileMissing')} />
      ) : state === 'done' ? (
        <NotLoaded {...file} />
      ) : state !== 'pending' ? (
        <OutcomePlaceholder outcome={image} />
      ) : unreachable ? (
        <Placeholder icon="offline" title={t('paid.unreachable')} hint={t('paid.unreachableHint')} />
      ) : (
        <Placeholder title={t('image.pending')} hint={t('image.pendingHint')} />
      )}
    </View>
  );
}

function Result(props: ImageProps): ReactElement {
  const { t } = useTranslation();
  const { image, file, thumbnailUri, generation, onRegenerate, onExport, onEdit } = props;
  const { prompt, style, size, state } = image;
  const onlyThumbnail = thumbnailUri && file.state !== 'ready' && file.state !== 'loading' && file.state;
  return (
    <Scrolling>
      <Canvas {...props} />
      <View className="gap-2.5 pt-4">
        {onlyThumbnail && (
          <Notice
            calm
            title={t(onlyThumbnail === 'missing' ? 'image.fileMissing' : `state.${onlyThumbnail}`)}
            action={generation.online && <Button small label={t('common.retry')} onPress={file.retry} />}
          />
        )}
        {state === 'done' && (
          <View className="flex-row flex-wrap gap-2.5">
            <Button
              icon="download"
              label={t('file.save')}
              disabled={!file.value}
              onPress={() => onExport('save')}
              className="max-w-full grow-[2]"
            />
            <Button
              look="tinted"
              icon="share"
              label={t('file.share')}
              disabled={!file.value}
              onPress={() => onExport('share')}
              className="grow"
            />
          </View>
        )}
        <RefusalNotice action={generation} buyLabel={t('image.buyMore')} />
        {(state === 'done' || state === 'failed') && (
          <PaidButton
            action={generation}
            look={state === 'done' ? 'tinted' : 'filled'}
            icon="retry"
            label={t('image.regenerate')}
            onPress={() => onRegenerate(image)}
          />
        )}
        {state !== 'pending' && (
          <Button
            look={state === 'blocked' ? 'filled' : 'plain'}
            icon="edit"
            label={t('image.editPrompt')}
            onPress={() => onEdit(image)}
          />
        )}
      </View>
      {/* Last, since a long prompt would push the buttons out of view. */}
      <View className="gap-1 px-1 py-4">
        <Text typed selectable>
          {prompt}
        </Text>
        <Text size="footnote" tone="muted">
          {[style !== 'none' && t(`style.${style}`), t(`size.${size}`)].filter(Boolean).join(' · ')}
        </Text>
      </View>
    </Scrolling>
  );
}

export function ResultView(props: Props): ReactElement {
  const { t } = useTranslation();
  const [sheet, openSheet] = useSheet();
  const { image, unsentPrompt, onEdit, onBack, onDelete, onReport } = props;
  const value = image.state === 'ready' ? image.value : undefined;
  const confirmDeletion = (): void =>
    openSheet({
      title: t('image.deleteTitle'),
      hint: t('image.deleteHint'),
      options: [{ label: t('common.delete'), icon: 'remove', destructive: true, run: onDelete }],
    });
  function confirmEdit(edited: GeneratedImage): void {
    if (!unsentPrompt || unsentPrompt === edited.prompt) return onEdit(edited);
    const shown = Array.from(unsentPrompt);
    openSheet({
      title: t('image.replaceTitle'),
      hint: shown.length > QUOTED ? `${shown.slice(0, QUOTED).join('')}…` : unsentPrompt,
      options: [{ label: t('image.replace'), icon: 'edit', destructive: true, run: () => onEdit(edited) }],
    });
  }
  const actions = value && (
    <>
      {value.state === 'done' && (
        <IconButton
          icon="report"
          label={t('report.action')}
          onPress={() => openSheet(reportSheet(t, (reason) => onReport({ kind: 'image', targetId: value.id, reason })))}
        />
      )}
      <IconButton icon="remove" label={t('common.delete')} onPress={confirmDeletion} />
    </>
  );
  return (
    <Screen title={t('tabs.image')} onBack={onBack} action={actions}>
      {value ? <Result {...props} image={value} onEdit={confirmEdit} /> : <NotLoaded {...image} />}
      {sheet}
    </Screen>
  );
}
