import moment from 'moment';
import {memo, type FC} from 'react';

import {DailyBasisNote} from '../../../entities/daily';
import {TaskCard} from '../../../features/capsule-completion';
import {AiSourceLabel} from '../../../features/content-report';
import type {Capsule} from '../../../shared/api';
import {Card, Text} from '../../../shared/ui';

interface PastCapsuleProps {
  capsule: Capsule;
}

export const PastCapsule: FC<PastCapsuleProps> = memo(({capsule}) => (
  <Card>
    <Text role="heading" variant="caption" color="secondaryText">
      {moment(capsule.date).format('dddd D MMMM YYYY')}
    </Text>
    <Text variant="subtitle">{capsule.insight}</Text>
    {capsule.basis && <DailyBasisNote basis={capsule.basis} />}
    <TaskCard capsule={capsule} />
    <AiSourceLabel
      source={capsule.source}
      contentKind="capsule"
      contentId={capsule.id}
    />
  </Card>
));
