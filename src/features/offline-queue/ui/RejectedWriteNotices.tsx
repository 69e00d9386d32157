import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {IconButton, Notice} from '../../../shared/ui';
import {useQueuedWrites} from '../hooks/useQueue';
import {removeWrite} from '../model/queueSlice';

export const RejectedWriteNotices: FC = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();

  return useQueuedWrites(write => write.isRejected).map(write => (
    <Notice
      key={write.id}
      icon="alert-circle-outline"
      message={t(`home.rejectedWrites.${write.kind}`)}
      action={
        <IconButton
          icon="close"
          label={t('common.dismiss')}
          onPress={() => dispatch(removeWrite(write))}
        />
      }
    />
  ));
};
