import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Flow } from '../ui/flow';
import { Footnote } from '../ui/group';

/** The licence of the data asks for these words, so they are not translated. */
const CREDIT =
  'This app includes information from the O*NET 29.3 Database by the U.S. Department of Labor, Employment and ' +
  'Training Administration (USDOL/ETA). Used under the CC BY 4.0 license. O*NET® is a trademark of USDOL/ETA. ' +
  "The app's makers have modified all or some of this information. USDOL/ETA has not approved, endorsed, or tested " +
  'these modifications.';

export function OnetCredit(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="pt-2">
      <Footnote>{t('career.dataNote')}</Footnote>
      <Flow direction="ltr">
        <Footnote>{CREDIT}</Footnote>
      </Flow>
    </View>
  );
}
