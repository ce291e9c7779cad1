import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useActiveProperty } from '@/hooks/useActiveProperty';
import type { Schemas } from '@/services/api/types';
import { formatDate, formatPeriod } from '@/utils/dates';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { describeBalance } from './balanceLabels';

const BAR_COUNT = 6;
const PLOT_HEIGHT = 76;
const MIN_BAR_HEIGHT = 3;

const BAR_CLASSES = {
  owing: { selected: 'rounded-t-lg bg-primary', unselected: 'rounded-t-lg bg-chart-owing' },
  credit: { selected: 'rounded-b-lg bg-info', unselected: 'rounded-b-lg bg-chart-credit' },
};

/** Bars for the latest statements: above the axis when owing, below it when in credit. `statements` are newest first. */
export function ClosingBalanceChart({ statements }: { statements: Schemas['Statement'][] }): ReactElement {
  const { t } = useTranslation();
  const { currency } = useActiveProperty().estate;
  const [selectedId, setSelectedId] = useState<string>();
  const chartedStatements = statements.slice(0, BAR_COUNT).reverse();
  const selected = chartedStatements.find(({ id }) => id === selectedId) ?? statements[0];

  const balances = chartedStatements.map(({ closingBalance }) => Number(closingBalance));
  const minimum = Math.min(0, ...balances);
  const pointsPerUnit = PLOT_HEIGHT / (Math.max(0, ...balances) - minimum || 1);
  const axisOffset = -minimum * pointsPerUnit;

  return (
    <Card className="mb-3 gap-3 px-2 pb-2 pt-4">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3 px-2">
        <Text role="heading" variant="strong">
          {t('finances.statements.chartTitle')}
        </Text>
        {selected && (
          <Text variant="detail" color="muted">
            {`${formatDate(selected.periodEnd, 'MMM')} · ${describeBalance(selected.closingBalance, currency)}`}
          </Text>
        )}
      </View>
      <View className="flex-row">
        <View className="absolute inset-x-2 h-px bg-border" style={{ top: PLOT_HEIGHT - axisOffset }} />
        {chartedStatements.map((statement) => {
          const balance = Number(statement.closingBalance);
          const isSelected = statement === selected;
          const height = Math.max(MIN_BAR_HEIGHT, Math.abs(balance) * pointsPerUnit);
          const barClass = BAR_CLASSES[balance < 0 ? 'credit' : 'owing'][isSelected ? 'selected' : 'unselected'];
          return (
            <Touchable
              key={statement.id}
              aria-label={`${formatPeriod(statement)}: ${describeBalance(statement.closingBalance, currency)}`}
              onPress={() => setSelectedId(statement.id)}
              className="flex-1 items-center gap-2 pb-1.5"
            >
              <View className="w-6" style={{ height: PLOT_HEIGHT }}>
                <View
                  className={`absolute inset-x-0 ${barClass}`}
                  style={{ height, bottom: balance < 0 ? axisOffset - height : axisOffset }}
                />
              </View>
              <Text
                variant={isSelected ? 'label' : 'detail'}
                color={isSelected ? 'text' : 'muted'}
                maxFontSizeMultiplier={1.3}
              >
                {formatDate(statement.periodEnd, 'MMM')}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}
