import { t } from '@/i18n/i18n';
import { isWithinLimit, MAX_LENGTHS, MIN_TITLE_LENGTH, type ReportValues } from '@/services/outbox/reportRules';
import { countCharacters } from '@/utils/text';

// Each function returns the message for the resident, or undefined for valid text.

export function validateLength(field: keyof typeof MAX_LENGTHS, text: string): string | undefined {
  return isWithinLimit(field, text) ? undefined : t('issues.form.errors.tooLong', { max: MAX_LENGTHS[field] });
}

export function validateCommonArea({ locationType, commonArea }: ReportValues): string | undefined {
  if (locationType === 'unit') return undefined;
  if (countCharacters(commonArea) === 0) return t('issues.form.errors.commonAreaRequired');
  return validateLength('commonArea', commonArea);
}

export function validateTitle(title: string): string | undefined {
  if (countCharacters(title) < MIN_TITLE_LENGTH)
    return t('issues.form.errors.titleTooShort', { min: MIN_TITLE_LENGTH });
  return validateLength('title', title);
}
