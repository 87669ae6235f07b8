import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ScrollScreen } from '@/components/layout/Screen';
import { SectionTitle } from '@/components/layout/SectionTitle';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { LANGUAGE_NAMES } from '@/i18n/createI18n';
import { LANGUAGES } from '@/lib/language';
import { useLedger, useLedgerActions } from '@/stores/ledgerContext';
import { spacing } from '@/theme/tokens';

import appConfig from '../../../app.json';
import { ScreenHeader } from '../records/ScreenHeader';
import { useMutation } from '../records/useMutation';
import { DangerZone } from './DangerZone';
import { RecordCounts } from './RecordCounts';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLedger((state) => state.language);
  const { setLanguage } = useLedgerActions();
  const { runMutation } = useMutation('change');

  return (
    <ScrollScreen header={<ScreenHeader title={t('settings.title')} />}>
      <SectionTitle title={t('settings.language')} />
      <SegmentedControl
        values={LANGUAGES}
        selectedValue={language}
        getLabel={(value) => LANGUAGE_NAMES[value]}
        onSelect={(value) => runMutation(() => setLanguage(value))}
      />

      <SectionTitle title={t('settings.recordsSection')} />
      <RecordCounts />
      <Text variant="small" color="textMuted" style={styles.note}>
        {t('settings.localOnly')}
      </Text>

      <SectionTitle title={t('settings.dangerZone')} color="error" />
      <DangerZone />

      <Text variant="caption" color="textMuted" isCentered style={styles.version}>
        {`${t('appName')} ${appConfig.expo.version}`}
      </Text>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  note: { marginHorizontal: spacing.xs },
  version: { marginTop: spacing.sm },
});
