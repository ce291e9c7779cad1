import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useThemeColors } from '@/hooks/useThemeColors';
import { playHaptic } from '@/services/device/haptics';
import { MAX_LENGTHS } from '@/services/outbox/reportRules';
import { commentDraftChanged, selectCommentDraft } from '@/store/outbox/draftsSlice';
import { commitChange } from '@/store/outbox/outboxPersistence';
import { submitComment, type CommentTarget } from '@/store/outbox/outboxThunks';
import { countCharacters } from '@/utils/text';
import { FieldError } from '../../common/FieldError';
import { GradientFill } from '../../common/GradientFill';
import { Icon } from '../../common/Icon';
import { Touchable } from '../../common/Touchable';
import { CharacterCounter } from '../CharacterCounter';
import { validateLength } from '../report/fieldValidation';

const COUNTER_THRESHOLD = 800;

interface CommentComposerProps {
  target: CommentTarget;
  onSubmitted: () => void;
}

/** Its text is a stored draft, so it survives leaving the screen. */
export function CommentComposer({ target, onSubmitted }: CommentComposerProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const colors = useThemeColors();
  const { issueClientId } = target;
  const text = useAppSelector((state) => selectCommentDraft(state, issueClientId));
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const characterCount = countCharacters(text);
  const lengthError = validateLength('comment', text);
  const error = lengthError ?? (hasSaveFailed ? t('issues.saveFailed') : undefined);
  const canSubmit = characterCount > 0 && !lengthError;

  async function sendComment(): Promise<void> {
    const isStored = await dispatch(submitComment(target));
    setHasSaveFailed(!isStored);
    playHaptic(isStored ? 'success' : 'error');
    if (!isStored) return;
    // The content moves while the keyboard closes, which would cancel a scroll started earlier.
    await KeyboardController.dismiss();
    onSubmitted();
  }

  return (
    <>
      {error !== undefined && <FieldError message={error} />}
      {characterCount >= COUNTER_THRESHOLD && (
        <CharacterCounter text={text} maxLength={MAX_LENGTHS.comment} className="-my-1 px-1" />
      )}
      <View className="flex-row items-end gap-2.5">
        {/* A text input's own padding scrolls with its text, which would then run into the rounded edge. */}
        <View className="min-w-0 flex-1 rounded-[25px] bg-field py-1.5">
          <TextInput
            aria-label={t('issues.detail.comment')}
            placeholder={t('issues.detail.comment')}
            placeholderTextColor={colors.muted}
            cursorColor={colors.primary}
            maxFontSizeMultiplier={1.6}
            multiline
            value={text}
            onChangeText={(nextText) => dispatch(commitChange(commentDraftChanged({ issueClientId, text: nextText })))}
            className="max-h-24 min-h-[38px] px-4 py-2 font-medium text-[16px] text-text outline-none"
            hitSlop={6}
          />
        </View>
        <Touchable
          aria-label={t('issues.detail.sendComment')}
          disabled={!canSubmit}
          onPress={sendComment}
          className={`h-[50px] w-[50px] items-center justify-center overflow-hidden rounded-full ${canSubmit ? '' : 'opacity-50'}`}
        >
          <GradientFill name="primary" />
          <Icon name="arrow-up" size={22} color="inverse" />
        </Touchable>
      </View>
    </>
  );
}
