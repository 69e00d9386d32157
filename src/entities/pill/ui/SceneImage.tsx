import {useQuery} from '@tanstack/react-query';
import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';

import {useApi, type PillId} from '../../../shared/api';
import {areaTones, SvgPicture, VerticalGradient} from '../../../shared/ui';
import {getIllustrationsQueryOptions} from '../model/illustrationsQuery';

interface SceneImageProps {
  pillId: PillId;
  imageKey: string;
}

/** Covers its parent with a scene, or with the area's gradient until the scene is downloaded. */
export const SceneImage: FC<SceneImageProps> = ({pillId, imageKey}) => {
  const {data} = useQuery(
    getIllustrationsQueryOptions(useApi(), pillId, [imageKey]),
  );
  const xml = data?.illustrations[imageKey];
  const {main, light} = areaTones[pillId];

  return (
    <View style={StyleSheet.absoluteFill}>
      {xml === undefined ? (
        <VerticalGradient topColor={main} bottomColor={light} />
      ) : (
        <SvgPicture xml={xml} />
      )}
    </View>
  );
};
