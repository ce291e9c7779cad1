import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { Schemas } from '@/services/api/types';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { StatusChip } from '../common/StatusChip';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { describeBalance, describeOverdueAmount, getBalanceState } from '../finances/balanceLabels';

const ROLE_TILES = {
  owner: { icon: 'home-outline', tone: 'primary' },
  tenant: { icon: 'business-outline', tone: 'info' },
} as const;

const BALANCE_COLORS = { owing: 'text', credit: 'primary', settled: 'primary', unavailable: 'muted' } as const;

interface PropertyCardProps {
  property: Schemas['Property'];
  isActive: boolean;
  onPress: () => void;
}

export function PropertyCard({ property, isActive, onPress }: PropertyCardProps): ReactElement {
  const { t } = useTranslation();
  const { unitLabel, estate, role, balance, overdueAmount } = property;
  const overdueLabel = describeOverdueAmount(overdueAmount, estate.currency);
  // With large text, a long amount needs the card's full width.
  const indentClass = useWindowDimensions().fontScale > 1.5 ? '' : 'ml-[52px]';

  return (
    <Touchable
      accessibilityState={{ selected: isActive }}
      onPress={onPress}
      className={`flex-row items-center rounded-card border bg-surface pr-4 ${isActive ? 'border-primary' : 'border-border'}`}
    >
      <View className="flex-1">
        <ListRow
          leading={<IconTile {...ROLE_TILES[role]} />}
          title={unitLabel}
          detail={`${estate.name} · ${t(`properties.role.${role}`)}`}
        >
          <View className={`flex-row flex-wrap items-center gap-x-2 gap-y-1 ${indentClass}`}>
            <Text variant="label" color={BALANCE_COLORS[getBalanceState(balance)]}>
              {describeBalance(balance, estate.currency)}
            </Text>
            {overdueLabel !== undefined && <StatusChip tone="danger" label={overdueLabel} />}
          </View>
        </ListRow>
      </View>
      {isActive ? (
        <Icon name="checkmark-circle" size={24} color="primary" />
      ) : (
        <Icon name="chevron-forward" size={18} color="muted" />
      )}
    </Touchable>
  );
}
