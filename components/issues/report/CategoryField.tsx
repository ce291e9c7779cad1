import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { Schemas } from '@/services/api/types';
import type { ReportValues } from '@/services/outbox/reportRules';
import { FieldError } from '../../common/FieldError';
import { Icon } from '../../common/Icon';
import { Text } from '../../common/Text';
import { Touchable } from '../../common/Touchable';
import { CATEGORY_ICONS } from '../issueLabels';

const CATEGORIES = Object.keys(CATEGORY_ICONS) as Schemas['IssueCategory'][];
// From this font scale on, a category's name needs half of the row instead of a third.
const LARGE_FONT_SCALE = 1.25;

export function CategoryField({ control }: { control: Control<ReportValues> }): ReactElement {
  const { t } = useTranslation();
  const widthClass = useWindowDimensions().fontScale >= LARGE_FONT_SCALE ? 'basis-[45%]' : 'basis-[30%]';
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'category', rules: { required: t('issues.form.errors.categoryRequired') } });
  const unselectedClass = `bg-surface ${error ? 'border-danger' : 'border-border'}`;

  return (
    <View className="gap-1.5">
      <Text aria-hidden variant="label" className="px-1">
        {t('issues.form.category')}
      </Text>
      <View role="radiogroup" aria-label={t('issues.form.category')} className="flex-row flex-wrap gap-2">
        {CATEGORIES.map((category) => {
          const isSelected = category === value;
          const color = isSelected ? 'primary' : 'text';
          return (
            <Touchable
              key={category}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(category)}
              className={`min-h-[58px] grow items-center justify-center gap-0.5 rounded-2xl border px-1 py-2 ${widthClass} ${isSelected ? 'border-primary bg-primary-soft' : unselectedClass}`}
            >
              <Icon name={CATEGORY_ICONS[category]} color={color} />
              <Text variant="chip" color={color} className="text-center">
                {t(`issues.category.${category}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
      {error?.message !== undefined && <FieldError message={error.message} />}
    </View>
  );
}
