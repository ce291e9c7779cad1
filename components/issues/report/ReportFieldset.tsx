import type { ReactElement } from 'react';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent } from 'react-native';
import { MAX_LENGTHS, type ReportValues } from '@/services/outbox/reportRules';
import { FormTextField } from '../../common/FormTextField';
import { SegmentedControl } from '../../common/SegmentedControl';
import { CharacterCounter } from '../CharacterCounter';
import { CategoryField } from './CategoryField';
import { validateCommonArea, validateLength, validateTitle } from './fieldValidation';

/** The fields that can have an error, from top to bottom. */
export const VALIDATED_FIELDS = ['commonArea', 'category', 'title', 'description'] as const;
export type ValidatedField = (typeof VALIDATED_FIELDS)[number];

interface ReportFieldsetProps {
  form: UseFormReturn<ReportValues>;
  onFieldLayout: (field: ValidatedField, event: LayoutChangeEvent) => void;
}

export function ReportFieldset({ form, onFieldLayout }: ReportFieldsetProps): ReactElement {
  const { t } = useTranslation();
  const { control, setValue, clearErrors, setFocus } = form;
  const { field: location } = useController({ control, name: 'locationType' });
  const [commonArea, title, description] = useWatch({ control, name: ['commonArea', 'title', 'description'] });

  function changeLocation(locationType: ReportValues['locationType']): void {
    if (locationType === 'unit') {
      setValue('commonArea', '');
      clearErrors('commonArea');
    }
    location.onChange(locationType);
  }

  return (
    <>
      <SegmentedControl
        label={t('issues.form.location')}
        optionRole="radio"
        options={[
          { value: 'unit', label: t('issues.myUnit') },
          { value: 'common', label: t('issues.form.commonAreaOption') },
        ]}
        value={location.value}
        onChange={changeLocation}
      />
      {location.value === 'common' && (
        <View onLayout={(event) => onFieldLayout('commonArea', event)}>
          <FormTextField
            control={control}
            name="commonArea"
            rules={{ validate: (_value, values) => validateCommonArea(values) }}
            label={t('issues.form.commonArea')}
            placeholder={t('issues.form.commonAreaPlaceholder')}
            enterKeyHint="done"
            trailing={commonArea !== '' && <CharacterCounter text={commonArea} maxLength={MAX_LENGTHS.commonArea} />}
          />
        </View>
      )}
      <View onLayout={(event) => onFieldLayout('category', event)}>
        <CategoryField control={control} />
      </View>
      <View onLayout={(event) => onFieldLayout('title', event)}>
        <FormTextField
          control={control}
          name="title"
          rules={{ validate: (_value, values) => validateTitle(values.title) }}
          label={t('issues.form.titleLabel')}
          placeholder={t('issues.form.titlePlaceholder')}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('description')}
          trailing={<CharacterCounter text={title} maxLength={MAX_LENGTHS.title} />}
        />
      </View>
      <View onLayout={(event) => onFieldLayout('description', event)}>
        <FormTextField
          control={control}
          name="description"
          rules={{ validate: (_value, values) => validateLength('description', values.description) }}
          label={t('issues.form.description')}
          placeholder={t('issues.form.descriptionPlaceholder')}
          isOptional
          multiline
        />
        <CharacterCounter text={description} maxLength={MAX_LENGTHS.description} className="absolute right-1 top-0" />
      </View>
    </>
  );
}
