import { countCharacters, normalizeText } from '@/utils/text';
import type { ReportFields } from './outboxItem';

// reportRules.test.ts compares the text limits with the server's openapi.json.
export const MIN_TITLE_LENGTH = 3;
export const MAX_LENGTHS = { commonArea: 80, title: 80, description: 1000, comment: 1000 };
export const MAX_PHOTO_COUNT = 5;

/** The report form's values, as typed. */
export interface ReportValues extends Omit<ReportFields, 'commonArea' | 'category'> {
  commonArea: string;
  category: ReportFields['category'] | null;
}

export const EMPTY_REPORT_VALUES: ReportValues = {
  locationType: 'unit',
  commonArea: '',
  category: null,
  title: '',
  description: '',
};

export function isWithinLimit(field: keyof typeof MAX_LENGTHS, text: string): boolean {
  return countCharacters(text) <= MAX_LENGTHS[field];
}

export function convertToFields(values: ReportValues): ReportFields {
  if (!values.category) throw new Error('values.category is null: validate the form before converting it');
  return {
    locationType: values.locationType,
    commonArea: values.locationType === 'common' ? normalizeText(values.commonArea) : null,
    category: values.category,
    title: normalizeText(values.title),
    description: normalizeText(values.description),
  };
}

export function convertToValues(fields: ReportFields): ReportValues {
  return { ...fields, commonArea: fields.commonArea ?? '' };
}
