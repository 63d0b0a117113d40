import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { CardStack } from '../../../components/CardStack';
import { ChoiceChips } from '../../../components/ChoiceChips';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { monthRange } from '../../../rules/calendars';
import type { Day } from '../../../rules/days';
import {
  headingIndex,
  type HistoryItem,
  historyItems,
  type StatusFilter,
} from '../../../rules/stats/history';
import { dayAt, entryAt, historyRange } from '../../../rules/stats/ledger';
import { clampDay } from '../../../rules/stats/periods';
import { DAY_STATUSES } from '../../../rules/wird/logs';
import { useAppSelector } from '../../../state/hooks';
import { selectLedger, selectMilestones } from '../../../state/stats';
import { space } from '../../../theme/metrics';
import { MonthPicker } from '../MonthPicker';
import { NothingLogged } from '../NextStep';
import { usePhrases } from '../usePhrases';
import { DayRow } from './DayRow';
import { MonthHeading } from './MonthHeading';

const FILTERS = ['all', ...DAY_STATUSES] as const;

const typeOf = (item: HistoryItem): string => (typeof item === 'number' ? 'day' : 'month');

export function History(): ReactElement {
  const { t, calendar } = usePhrases();
  const ledger = useAppSelector(selectLedger);
  const milestones = useAppSelector(selectMilestones);
  const list = useRef<FlashListRef<HistoryItem>>(null);
  const [filter, setFilter] = useState<StatusFilter>('all');
  const [pickingFrom, setPickingFrom] = useState<Day | null>(null);
  const items = useMemo(() => historyItems(ledger, calendar, filter), [ledger, calendar, filter]);

  if (ledger.entries.length === 0) {
    return (
      <CardStack>
        <NothingLogged segment="history" icon="time-outline" />
      </CardStack>
    );
  }

  const dayAtTop = (): Day => {
    const item = items[list.current?.getFirstVisibleIndex() ?? 0];
    if (item === undefined) return ledger.today;
    return typeof item === 'number'
      ? dayAt(ledger, item)
      : clampDay(monthRange(item).last, historyRange(ledger));
  };

  const renderItem = ({ item }: { item: HistoryItem }): ReactElement => {
    if (typeof item !== 'number') return <MonthHeading month={item} />;
    const day = dayAt(ledger, item);
    return (
      <DayRow day={day} today={ledger.today} entry={entryAt(ledger, item)} milestones={milestones.get(day)} />
    );
  };

  return (
    <>
      <Row style={styles.tools}>
        <ScrollView horizontal showsHorizontalScrollIndicator={false}>
          <ChoiceChips
            label={t('stats.history.filter')}
            options={FILTERS}
            chosen={filter}
            labelOf={(option) => t(option === 'all' ? 'stats.history.all' : `wird.status.${option}`)}
            testID="history-filter"
            onChoose={setFilter}
          />
        </ScrollView>
        <IconButton
          icon="calendar-outline"
          label={t('stats.history.jump')}
          disabled={items.length === 0}
          testID="history-jump"
          onPress={() => setPickingFrom(dayAtTop())}
        />
      </Row>
      {items.length === 0 ? (
        <CardStack>
          <EmptyState
            icon="funnel-outline"
            title={t('stats.history.noMatch')}
            advice={t('stats.history.noMatchAdvice')}
            testID="history-no-match"
          />
        </CardStack>
      ) : (
        <FlashList
          key={`${filter} ${calendar}`}
          ref={list}
          data={items}
          renderItem={renderItem}
          getItemType={typeOf}
          keyExtractor={(item) =>
            typeof item === 'number' ? String(ledger.firstNumber + item) : `${item.year}-${item.month}`
          }
          contentContainerStyle={styles.list}
          testID="history-list"
        />
      )}
      {pickingFrom !== null && (
        <MonthPicker
          day={pickingFrom}
          limits={historyRange(ledger)}
          onPick={(month) => void list.current?.scrollToIndex({ index: headingIndex(items, month) })}
          onClose={() => setPickingFrom(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tools: { columnGap: 0, paddingTop: space.m, paddingStart: space.l, paddingEnd: space.s },
  list: { paddingBottom: space.m },
});
