import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useListPropertiesQuery } from '@/store/api/propertiesApi';
import { selectSosStatus } from '@/store/sos/sosSelectors';
import { toastShown } from '@/store/toastSlice';
import { Button } from '../common/Button';
import { EstateIllustration } from '../common/illustrations/EstateIllustration';
import { MessageState } from '../common/MessageState';
import { Screen } from '../common/Screen';
import { ScrollContent } from '../common/ScrollContent';
import { YourDataCard } from '../privacy/YourDataCard';
import { SignOutButton } from '../settings/SignOutButton';
import { AlertStatusView } from '../sos/AlertStatusView';

export function NoPropertiesScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const propertiesQuery = useListPropertiesQuery();
  const sosStatus = useAppSelector(selectSosStatus);

  async function checkProperties(): Promise<void> {
    const { data, isError } = await propertiesQuery.refetch();
    if (isError) dispatch(toastShown({ message: t('properties.none.checkFailed'), tone: 'error' }));
    else if (data?.items.length === 0) dispatch(toastShown({ message: t('properties.none.stillNone'), tone: 'info' }));
  }

  return (
    <Screen>
      <ScrollContent queries={[propertiesQuery]}>
        {sosStatus && <AlertStatusView status={sosStatus} />}
        <MessageState
          picture={<EstateIllustration />}
          title={t('properties.none.title')}
          message={t('properties.none.message')}
        >
          <Button
            label={t('properties.none.checkAgain')}
            isBusy={propertiesQuery.isFetching}
            onPress={checkProperties}
          />
          <YourDataCard />
          <SignOutButton />
        </MessageState>
      </ScrollContent>
    </Screen>
  );
}
