import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Figure } from '@/components/Figure';
import { Icon } from '@/components/Icon';
import { SplitRow } from '@/components/layout/SplitRow';
import { Text } from '@/components/Text';
import { formatInteger } from '@/lib/integers';
import { LIST_NAMES, type ListName } from '@/lib/records';
import { useList } from '@/stores/ledgerContext';
import { spacing } from '@/theme/tokens';

import { LIST_ICONS } from '../records/listIcons';

function RecordCount({ listName }: { listName: ListName }): ReactElement {
  const { t } = useTranslation();
  const { records, loadFailure } = useList(listName);
  const title = t(`${listName}.title`);
  const count = loadFailure ? t('home.unavailable') : formatInteger(records.length);
  return (
    <View accessible aria-label={`${title}, ${count}`}>
      <SplitRow
        minStartWidth={100}
        start={
          <View style={styles.title}>
            <Icon name={LIST_ICONS[listName]} />
            <Text>{title}</Text>
          </View>
        }
        end={
          loadFailure ? (
            <Text variant="small" color="warning">
              {count}
            </Text>
          ) : (
            <Figure>{count}</Figure>
          )
        }
      />
    </View>
  );
}

export function RecordCounts(): ReactElement {
  return (
    <Card>
      {LIST_NAMES.map((listName, index) => (
        <Fragment key={listName}>
          {index > 0 && <Divider />}
          <RecordCount listName={listName} />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
